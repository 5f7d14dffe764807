import { rowsWhere } from "@gloaming/modules/cloud-sync";
import { ROLES } from "@gloaming/modules/rules";
import { useMemo } from "react";
import useCloud from "./useCloud";

const withName = (member) => ({
  ...member,
  name: member.displayName ?? member.email,
});

const byRoleThenName = (a, b) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.name.localeCompare(b.name);

/** A camera's memberships, the owner's first, each with a `name` to show. */
export default function useMembers(cameraId) {
  const members = useCloud(({ rows }) =>
    rowsWhere(rows.membership, "cameraId", cameraId),
  );
  return useMemo(() => members.map(withName).sort(byRoleThenName), [members]);
}
