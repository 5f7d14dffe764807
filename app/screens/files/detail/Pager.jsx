import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useSize from "../useSize";
import styles from "./Pager.styles";
import PhotoPage from "./PhotoPage";
import VideoPage from "./VideoPage";

const PAGES = { photo: PhotoPage, video: VideoPage };
const SWIPE_STARTS_AT_POINTS = 12;
const GLIDE_SECONDS = 0.15;
const TURNS_AT_SHARE = 0.3;
const END_RESISTANCE = 4;
const VIDEO_CONTROLS_HEIGHT = 72;
const SETTLE = { duration: 200 };

function Slide({ place, position, width, ...props }) {
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: (place - position.get()) * width }],
  }));
  return <Animated.View style={[styles.page, shift]} {...props} />;
}

/** Three pages at most, however long the card: the file on show and one to each side. */
export default function Pager({ file, previous, next, show, style, ...page }) {
  const [{ width }, onLayout] = useSize(useWindowDimensions());
  const [zoomedKey, setZoomedKey] = useState(null);
  // Pages lie on an endless line, so a turn never has to move them back.
  const [turns, setTurns] = useState(0);
  const position = useSharedValue(0);

  const neighbours = [previous, file, next];
  const [hasPrevious, , hasNext] = neighbours.map(Boolean);
  if (zoomedKey && zoomedKey !== file.key) setZoomedKey(null);

  function release(share) {
    const wanted = Math.abs(share) > TURNS_AT_SHARE ? -Math.sign(share) : 0;
    const step = neighbours[1 + wanted] ? wanted : 0;
    position.set(withTiming(turns + step, SETTLE));
    setTurns(turns + step);
    show(neighbours[1 + step]);
  }

  const swipe = Gesture.Pan()
    .enabled(!zoomedKey)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_STARTS_AT_POINTS, SWIPE_STARTS_AT_POINTS])
    .hitSlop({ bottom: file.type === "video" ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onUpdate(({ translationX }) => {
      const canTurn = translationX > 0 ? hasPrevious : hasNext;
      const pulled = translationX / (canTurn ? 1 : END_RESISTANCE);
      position.set(turns - pulled / width);
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const travel = translationX + velocityX * GLIDE_SECONDS;
      scheduleOnRN(release, isComplete ? travel / width : 0);
    });

  function renderPage(pageFile, slot) {
    if (!pageFile) return null;
    const Page = PAGES[pageFile.type];
    return (
      <Slide
        key={pageFile.key}
        aria-hidden={pageFile !== file}
        place={turns + slot - 1}
        position={position}
        width={width}
      >
        <Page
          {...page}
          file={pageFile}
          isCurrent={pageFile === file}
          isZoomed={pageFile.key === zoomedKey}
          onZoomChange={(zoomed) => setZoomedKey(zoomed ? pageFile.key : null)}
        />
      </Slide>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View testID="pager" onLayout={onLayout} style={[styles.pager, style]}>
        {neighbours.map(renderPage)}
      </View>
    </GestureDetector>
  );
}
