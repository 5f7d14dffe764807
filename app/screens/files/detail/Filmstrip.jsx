import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import Thumbnail from "../../../components/Thumbnail";
import Touchable from "../../../components/Touchable";
import styles from "./Filmstrip.styles";

/** The files of a day or a visit in a row, with the one on show kept in view. */
export default function Filmstrip({ cameraId, files, current, onPick }) {
  const listRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const index = files.indexOf(current);
  const [firstIndex] = useState(index);

  useEffect(() => {
    if (!isLaidOut) return;
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [index, isLaidOut]);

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
    <View style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={files}
        keyExtractor={(file) => file.key}
        renderItem={renderFrame}
        initialScrollIndex={firstIndex}
        onLoad={() => setIsLaidOut(true)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.frames}
      />
    </View>
  );
}
