import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import useCameras from "../../hooks/useCameras";
import BluetoothHint from "./BluetoothHint";
import NearbyCamera from "./NearbyCamera";
import StepScreen from "./StepScreen";

const LOOKING = {
  title: "Looking for cameras…",
  message:
    "Switch your camera on and keep your phone within a few steps of it.",
};

const CHOOSING = {
  title: "Choose your camera",
  message: "Its name is printed on the label, above the pairing code.",
};

/** Cameras that are in the user's list already go last, with the name they have there. */
function newOnesFirst(found, known) {
  const nearby = found.map((camera) => ({
    camera,
    knownAs: known.find(({ serial }) => serial === camera.serial)?.name,
  }));
  return [
    ...nearby.filter(({ knownAs }) => !knownAs),
    ...nearby.filter(({ knownAs }) => knownAs),
  ];
}

export default function SearchStep({ pairing, session }) {
  const known = useCameras();
  const { cameras, busy } = session;
  const hasFound = cameras.length > 0;

  return (
    <StepScreen
      step={1}
      icon="bluetooth"
      busy={busy}
      footer={
        !busy && (
          <Button variant="outline" label="Retry" onPress={pairing.start} />
        )
      }
      {...(hasFound ? CHOOSING : LOOKING)}
    >
      {hasFound && (
        <Section>
          {newOnesFirst(cameras, known).map(({ camera, knownAs }) => (
            <NearbyCamera
              key={camera.serial}
              camera={camera}
              knownAs={knownAs}
              onPress={() => pairing.choose(camera.serial)}
            />
          ))}
        </Section>
      )}
      {!busy && (
        <>
          <Notice
            tone="secondary"
            message="Camera not found? Check that it is switched on and close by, then search again."
          />
          <BluetoothHint session={session} />
        </>
      )}
    </StepScreen>
  );
}
