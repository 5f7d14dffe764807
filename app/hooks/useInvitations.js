import useOpenInvites from "./useOpenInvites";
import useUser from "./useUser";

/** The invitations that wait for this user's answer. */
export default function useInvitations() {
  return useOpenInvites("email", useUser().email);
}
