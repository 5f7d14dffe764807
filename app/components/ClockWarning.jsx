import { can } from "@gloaming/modules/rules";
import useCamera from "../hooks/useCamera";
import useCameraClock from "../hooks/useCameraClock";
import Notice from "./Notice";

export default function ClockWarning({ cameraId }) {
  const { role } = useCamera(cameraId);
  const { verdict, run, busy, error } = useCameraClock(cameraId);
  if (!verdict?.isOut) return null;

  const consequence = error?.message ?? "Pictures will carry the wrong time.";
  const actionLabel = busy ? "Setting…" : "Set clock";
  return (
    <Notice
      tone={error ? "danger" : "accent"}
      icon="time-outline"
      message={`${verdict.message} ${consequence}`}
      actionLabel={can(role, "changeSettings") && actionLabel}
      onAction={run}
    />
  );
}
