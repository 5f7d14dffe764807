import { Refusal } from "./refusal.js";

const RISING_ROLES = ["viewer", "operator", "owner"];

export const wrongLink = () =>
  new Refusal("_wrongLink", "That is not offered on this link.");

/** Refuses a request that falls short of `{role, link}`; otherwise says who sent it. */
export function admit(claim, request, { role, link = request.link }) {
  if (link !== request.link) throw wrongLink();
  if (role === "anyone") return {};
  const holder = claim.identify(request.pass);
  if (RISING_ROLES.indexOf(holder.role) < RISING_ROLES.indexOf(role)) {
    throw new Refusal("_roleTooLow", "That pass does not allow this.");
  }
  return { ...holder, pass: request.pass };
}
