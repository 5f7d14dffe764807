import useInvitations from "../../hooks/useInvitations";
import InvitationsScreen from "./InvitationsScreen";

export default [
  {
    name: "Invitations",
    component: InvitationsScreen,
    tabIcon: "mail-outline",
    useBadge: () => useInvitations().length > 0,
  },
];
