import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import usePlatform from "../../hooks/usePlatform";
import BluetoothHint from "./BluetoothHint";

const LINK_FAILED = {
  icon: "alert-circle-outline",
  title: "Pairing did not finish",
  mayBeBluetooth: true,
};

const HEADINGS = {
  cameraNotFound: {
    icon: "search",
    title: "Camera not found",
    mayBeBluetooth: true,
  },
  bluetoothDenied: { icon: "bluetooth", title: "Allow Bluetooth" },
  bluetoothOff: { icon: "bluetooth", title: "Switch on Bluetooth" },
  bluetoothUnsupported: { icon: "bluetooth", title: "No Bluetooth" },
  locationOff: { icon: "location-outline", title: "Switch on Location" },
  serialTaken: { icon: "lock-closed-outline", title: "Already owned" },
  alreadyClaimed: { icon: "lock-closed-outline", title: "Already paired" },
  ownerUnknown: { icon: "cloud-offline-outline", title: "Internet needed" },
};

export default function FailedStep({ pairing, session }) {
  const { systemSettings } = usePlatform();
  const { code, message } = session.error;
  const { mayBeBluetooth, ...heading } = HEADINGS[code] ?? LINK_FAILED;
  const needsSettings = code === "bluetoothDenied";

  return (
    <Screen
      title="Add camera"
      footer={
        <>
          {needsSettings && (
            <Button
              label="Open settings"
              onPress={() => systemSettings.open()}
            />
          )}
          <Button
            variant={needsSettings ? "plain" : "primary"}
            label="Retry"
            onPress={pairing.start}
          />
        </>
      }
    >
      <EmptyState message={message} {...heading} />
      {mayBeBluetooth && <BluetoothHint session={session} />}
    </Screen>
  );
}
