import { useEffect } from "react";
import useKeepAwake from "../../hooks/useKeepAwake";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { succeed } from "../../utils/haptics";
import CodeStep from "./CodeStep";
import ConnectingStep from "./ConnectingStep";
import FailedStep from "./FailedStep";
import NameStep from "./NameStep";
import SearchStep from "./SearchStep";
import usePairing from "./usePairing";
import WifiStep from "./WifiStep";

const STEP_BY_STATE = {
  idle: SearchStep,
  scanning: SearchStep,
  connecting: ConnectingStep,
  authenticating: CodeStep,
  provisioning: WifiStep,
  failed: FailedStep,
};

const LEAVING = {
  title: "Stop pairing this camera?",
  message: "You will need its code to start again.",
  confirmLabel: "Stop",
  cancelLabel: "Carry on",
};

export default function AddCameraScreen({ navigation }) {
  const { pairing, session } = usePairing();
  const { state, hasWifi, cameraId } = session;

  useKeepAwake();
  useLeaveGuard(state === "provisioning", LEAVING);

  useEffect(() => {
    if (!cameraId) return;
    succeed();
    navigation.replace("Dashboard", { cameraId, connectAtOnce: true });
  }, [cameraId, navigation]);

  const Step = hasWifi ? NameStep : STEP_BY_STATE[state];
  return <Step pairing={pairing} session={session} />;
}
