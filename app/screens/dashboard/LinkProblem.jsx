import { can } from "@gloaming/modules/rules";
import { useNavigation } from "@react-navigation/native";
import Notice from "../../components/Notice";
import usePlatform from "../../hooks/usePlatform";

/** Why there is no link, with the way to put it right where there is one. */
export default function LinkProblem({ error, role }) {
  const navigation = useNavigation();
  const { systemSettings } = usePlatform();
  if (!error) return null;

  const remedies = {
    bluetoothDenied: {
      actionLabel: "Open settings",
      onAction: () => systemSettings.open(),
    },
    passInvalid: can(role, "edit") && {
      actionLabel: "Pair again",
      onAction: () => navigation.replace("AddCamera"),
    },
  };

  return (
    <Notice tone="danger" message={error.message} {...remedies[error.code]} />
  );
}
