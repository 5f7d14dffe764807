import { timeOf } from "@gloaming/modules/sd-card";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import IconButton from "../../../components/IconButton";
import Screen from "../../../components/Screen";
import useNow from "../../../hooks/useNow";
import { formatCount } from "../../../utils/format";
import { describeDay } from "../wording";
import FileFacts from "./FileFacts";
import styles from "./FileViewer.styles";
import Filmstrip from "./Filmstrip";
import Pager from "./Pager";
import useCurrentFile from "./useCurrentFile";

const USUAL_ASPECT = 4 / 3;

/**
 * Pages through files, with the facts and actions of the one on show. `source` names
 * their camera, unless each file does. It closes when its last file has gone.
 */
export default function FileViewer({
  files,
  firstKey,
  byVisit,
  source,
  Actions,
  children,
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useNow();
  const { width, height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { group, ...current } = useCurrentFile(files, firstKey, byVisit);
  const { file, show } = current;

  useEffect(() => {
    if (!file && isFocused) navigation.goBack();
  }, [file, isFocused, navigation]);
  if (!file) return null;

  const { cameraId, cameraName } = source ?? file;
  const position = `${formatCount(group.indexOf(file) + 1)} of ${formatCount(group.length)}`;
  const pictureHeight = Math.min(width / USUAL_ASPECT, height / 2);
  const toggleEnlarged = () => setIsEnlarged(!isEnlarged);

  return (
    <Screen
      title={`${describeDay(file, now)}, ${timeOf(file)}`}
      subtitle={`${position} ${byVisit ? "in this visit" : "on this day"}`}
      right={
        <IconButton
          icon={isEnlarged ? "contract-outline" : "expand-outline"}
          label={isEnlarged ? "Show details" : "Enlarge picture"}
          size={21}
          onPress={toggleEnlarged}
        />
      }
      footer={
        !isEnlarged && (
          <Actions key={file.key} cameraId={cameraId} files={[file]} />
        )
      }
      scroll={false}
    >
      <Pager
        {...current}
        cameraId={cameraId}
        onTap={toggleEnlarged}
        style={isEnlarged ? styles.enlarged : { height: pictureHeight }}
      />
      {!isEnlarged && (
        <ScrollView contentContainerStyle={styles.details}>
          <Filmstrip
            key={group.at(-1).key}
            cameraId={cameraId}
            files={group}
            current={file}
            onPick={show}
          />
          <View style={styles.words}>
            <FileFacts
              file={file}
              cameraId={cameraId}
              cameraName={cameraName}
            />
            {children}
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}
