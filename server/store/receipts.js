/** Selects the verdicts already given on any of a user's edits. */
export const RECEIPTS_QUERY = `
  SELECT id, "userId", verdict FROM receipts WHERE "userId" = $userId AND id = ANY($editIds)`;
