import { useNavigation } from "@react-navigation/native";
import { describeLoss } from "../utils/fileWords";
import useAction from "./useAction";
import useConfirm from "./useConfirm";
import useServices from "./useServices";
import useToast from "./useToast";

/** Formats a camera's card, once the user has confirmed what will be lost. */
export default function useFormatCard(cameraId) {
  const card = useServices().sdCard.card(cameraId);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async () => {
    const loss = await card.describeLoss();
    // Listing a large card takes long enough for the user to have left the screen.
    if (!navigation.isFocused()) return;
    const isConfirmed = await confirm({
      title: "Format the SD card?",
      message: describeLoss(loss),
      confirmLabel: "Format",
      destructive: true,
    });
    if (!isConfirmed) return;
    await card.format(loss);
    toast("SD card formatted");
  });
}
