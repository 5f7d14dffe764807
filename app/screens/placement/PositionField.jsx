import { formatCoordinates } from "@gloaming/modules/rules";
import IconButton from "../../components/IconButton";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import usePlatform from "../../hooks/usePlatform";
import CoordinateFields from "./CoordinateFields";
import FindingPosition from "./FindingPosition";
import { describeAccuracy } from "./placementFacts";
import PlacementMap from "./PlacementMap";

const GPS_PROBLEMS = {
  denied: {
    message:
      "Location isn't allowed. Type the coordinates, or allow it in settings.",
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

function PositionRow({ position, onReset }) {
  return (
    <Row
      icon="location-outline"
      label={formatCoordinates(position)}
      detail={describeAccuracy(position.accuracyM)}
      right={
        <IconButton
          icon="locate"
          tone="accent"
          label="Use my position"
          onPress={onReset}
        />
      }
    />
  );
}

export default function PositionField({ draft }) {
  const { systemSettings } = usePlatform();
  const { position, gps, hasMap, isTyping } = draft;
  const isSearching = !position && !gps.problem;
  const isMapShown = hasMap && Boolean(position);

  // The fields come first, so that they stay put when typing brings up the map.
  return (
    <>
      <Notice
        {...GPS_PROBLEMS[gps.problem]}
        onAction={() => systemSettings.open()}
      />
      {isTyping && <CoordinateFields draft={draft} />}
      {isSearching && !isTyping && <FindingPosition />}
      {isMapShown && (
        <PlacementMap pin={position} fix={gps.fix} onMove={draft.dropPin} />
      )}
      <Section
        footer={
          isMapShown && "Tap the map, or hold and drag the pin, to move it."
        }
      >
        {position && (
          <PositionRow position={position} onReset={draft.returnToGps} />
        )}
        {!position && isTyping && (
          <Row
            icon="locate-outline"
            label="Use my position"
            detail={isSearching && "The GPS is searching…"}
            right={null}
            onPress={draft.returnToGps}
          />
        )}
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
