import { useNavigation } from "@react-navigation/native";
import useAction from "../../hooks/useAction";
import useConfirmedAction from "../../hooks/useConfirmedAction";
import useInvitations from "../../hooks/useInvitations";
import useServices from "../../hooks/useServices";
import useToast from "../../hooks/useToast";
import { succeed } from "../../utils/haptics";

export default function useInvitationAnswer({ id, cameraName, invitedBy }) {
  const navigation = useNavigation();
  const { cloud } = useServices();
  const toast = useToast();
  const isLast = useInvitations().length === 1;

  const accept = useAction(async () => {
    await cloud.acceptInvite(id);
    succeed();
    toast(`${cameraName} is now one of your cameras.`);
    // A site filter would hide the new camera.
    if (isLast && navigation.isFocused()) {
      navigation.navigate("Cameras", { siteId: undefined });
    }
  });

  const decline = useConfirmedAction(
    {
      title: `Decline ${cameraName}?`,
      message: `To see it later, you would need a new invitation from ${invitedBy}.`,
      confirmLabel: "Decline",
    },
    () => cloud.declineInvite(id),
  );

  return { accept, decline };
}
