import { useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import Thumbnail from "../../../components/Thumbnail";
import Touchable from "../../../components/Touchable";
import styles, { FRAME_PITCH } from "./Filmstrip.styles";

const FRAMES_BEFORE_CURRENT = 3;
const FRAMES_AT_FIRST = 12;

const placeFrame = (files, index) => ({
  index,
  length: FRAME_PITCH,
  offset: index * FRAME_PITCH,
});

/** The files of a day or a visit in a row, with the one on show kept in view. */
export default function Filmstrip({ cameraId, files, current, onPick }) {
  const listRef = useRef(null);
  const leftmost = Math.max(0, files.indexOf(current) - FRAMES_BEFORE_CURRENT);
  // A strip too short to scroll would never draw the frames before its first index.
  const [firstIndex] = useState(files.length > FRAMES_AT_FIRST ? leftmost : 0);

  useEffect(() => {
    listRef.current.scrollToIndex({ index: leftmost });
  }, [leftmost]);

  const renderFrame = ({ item: file }) => (
    <Touchable
      aria-label={`Show ${file.name}`}
      aria-current={file === current}
      onPress={() => onPick(file)}
      style={styles.frame}
    >
      <Thumbnail cameraId={file.cameraId ?? cameraId} file={file} />
      {file === current && <View style={styles.ring} />}
    </Touchable>
  );

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={files}
      renderItem={renderFrame}
      getItemLayout={placeFrame}
      initialScrollIndex={firstIndex}
      initialNumToRender={FRAMES_AT_FIRST}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.frames}
    />
  );
}
