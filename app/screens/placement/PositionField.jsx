import { formatCoordinates } from "@gloaming/modules/rules";
import IconButton from "../../components/IconButton";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Spinner from "../../components/Spinner";
import usePlatform from "../../hooks/usePlatform";
import CoordinateFields from "./CoordinateFields";
import { describeAccuracy } from "./placementFacts";
import PlacementMap from "./PlacementMap";

const GPS_PROBLEMS = {
  denied: {
    message:
      "Gloaming may not use your location. Type the coordinates, or allow it in settings.",
    actionLabel: "Open settings",
  },
  off: {
    message:
      "Location is switched off on this phone. Type the coordinates, or switch it on.",
  },
  noFix: {
    message:
      "The GPS has not found you. Step out from under the trees, or type the coordinates.",
  },
};

function PositionRow({ draft: { position, gps, returnToGps } }) {
  if (!position && !gps.problem) {
    return (
      <Row
        icon="location-outline"
        label="Finding your position…"
        right={<Spinner />}
      />
    );
  }
  return (
    <Row
      icon="location-outline"
      label={position ? formatCoordinates(position) : "No position yet"}
      detail={position && describeAccuracy(position.accuracyM)}
      right={
        <IconButton
          icon="locate"
          tone="accent"
          label="Use my position"
          onPress={returnToGps}
        />
      }
    />
  );
}

export default function PositionField({ draft }) {
  const { systemSettings } = usePlatform();
  const { position, gps, hasMap, isTyping } = draft;
  const isMapShown = hasMap && Boolean(position);

  // The fields come first, so that they stay put when typing brings up the map.
  return (
    <>
      <Notice
        {...GPS_PROBLEMS[gps.problem]}
        onAction={() => systemSettings.open()}
      />
      {isTyping && <CoordinateFields draft={draft} />}
      {isMapShown && (
        <PlacementMap pin={position} fix={gps.fix} onMove={draft.dropPin} />
      )}
      <Section
        footer={
          isMapShown && "Tap the map, or hold and drag the pin, to move it."
        }
      >
        <PositionRow draft={draft} />
        {!isTyping && (
          <Row
            icon="keypad-outline"
            label="Type coordinates"
            onPress={draft.startTyping}
          />
        )}
      </Section>
    </>
  );
}
