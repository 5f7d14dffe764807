import { useIsFocused } from "@react-navigation/native";
import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { View } from "react-native";
import IconButton from "../../../components/IconButton";
import Spinner from "../../../components/Spinner";
import useAction from "../../../hooks/useAction";
import useServices from "../../../hooks/useServices";
import styles from "./Page.styles";
import PageNote from "./PageNote";
import Still from "./Still";

const UNPLAYABLE =
  "This video would not play here. Try again, or share it to another player.";

function Player({ source, onError }) {
  const player = useVideoPlayer(source);
  // Only the first time: it is ready anew after each seek, perhaps while paused.
  const [hasLoaded, setHasLoaded] = useState(false);
  useEffect(() => {
    if (hasLoaded) player.play();
  }, [hasLoaded, player]);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") setHasLoaded(true);
    if (status === "error") onError();
  });

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      // Android's usual surface does not slide with its page.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

function Playback({ cameraId, file }) {
  const { sdCard } = useServices();
  const [{ source, problem }, setPlayback] = useState({});
  const { run, busy, error } = useAction(async () =>
    setPlayback({ source: await sdCard.videoSource(cameraId, file) }),
  );

  if (source) {
    const fail = () => setPlayback({ problem: UNPLAYABLE });
    return <Player source={source} onError={fail} />;
  }
  return (
    <View style={styles.centred}>
      {busy ? (
        <Spinner />
      ) : (
        <IconButton
          icon="play"
          label="Play video"
          size={30}
          tone="accent"
          onPress={run}
          style={styles.play}
        />
      )}
      <PageNote text={error?.message ?? problem} />
    </View>
  );
}

/** A video's still, and its player while it is on show. Swiping away stops it. */
export default function VideoPage({ cameraId, file, isCurrent }) {
  const isFocused = useIsFocused();
  return (
    <>
      <Still cameraId={cameraId} file={file} />
      {isCurrent && isFocused && <Playback cameraId={cameraId} file={file} />}
    </>
  );
}
