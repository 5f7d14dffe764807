import { useNavigation } from "@react-navigation/native";
import useInvitations from "../hooks/useInvitations";
import { countOf } from "../utils/format";
import Notice from "./Notice";

export default function InvitationBanner({ style }) {
  const navigation = useNavigation();
  const { length } = useInvitations();
  if (length === 0) return null;

  return (
    <Notice
      icon="mail-outline"
      message={`${countOf(length, "invitation")} waiting`}
      actionLabel="View"
      onAction={() => navigation.navigate("Invitations")}
      style={style}
    />
  );
}
