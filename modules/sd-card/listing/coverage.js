// Which ids of a card have been listed: all up to `topId`, but for the `gaps`
// (each `{afterId, beforeId}`, newest first) that no page has reached yet.

export const NOTHING_LISTED = { topId: 0, gaps: [] };

export function withPage({ topId, gaps }, { afterId }, page) {
  const otherGaps = gaps.filter((gap) => gap.afterId !== afterId);
  const rest = { afterId, beforeId: page.entries.at(-1)?.id };
  const isLastPage = page.entries.length >= page.matching;
  return {
    topId: Math.max(topId, page.entries[0]?.id ?? 0),
    gaps: isLastPage ? otherGaps : [rest, ...otherGaps],
  };
}

export const doubtBelow = ({ topId }, beforeId) => ({
  topId,
  gaps: [{ afterId: 0, beforeId }],
});
