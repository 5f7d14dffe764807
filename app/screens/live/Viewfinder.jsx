import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CaptureBar from "../../components/CaptureBar";
import Text from "../../components/Text";
import ZoomView from "../../components/ZoomView";
import usePlatform from "../../hooks/usePlatform";
import Interruption from "./Interruption";
import useLiveView from "./useLiveView";
import styles from "./Viewfinder.styles";
import ViewfinderTop from "./ViewfinderTop";

export default function Viewfinder({ camera, link }) {
  const { WebView } = usePlatform();
  const { page, picture, phase, retry, tryAgain } = useLiveView();
  const [isZoomed, setIsZoomed] = useState(false);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const isLive = phase === "live";

  return (
    <View style={styles.screen}>
      <ZoomView contentAspect={picture?.aspect} onZoomChange={setIsZoomed}>
        <View style={[styles.picture, !isLive && styles.stale]}>
          {page && (
            <WebView
              key={page.id}
              label="Live picture"
              source={page.source}
              onMessage={page.onMessage}
              onCrash={page.onCrash}
            />
          )}
        </View>
      </ZoomView>

      <View style={[styles.controls, insets, isSideways && styles.sideways]}>
        <View style={styles.overPicture}>
          <ViewfinderTop
            name={camera.name}
            picture={isLive ? picture : null}
            inOneLine={isSideways}
          />
          {!isLive && (
            <Interruption
              phase={phase}
              retry={retry}
              link={link}
              onTryAgain={tryAgain}
            />
          )}
          {isLive && !isSideways && !isZoomed && (
            <Text variant="secondary" style={styles.hint}>
              Pinch to zoom, or turn the phone sideways
            </Text>
          )}
        </View>
        <View style={styles.captureBar}>
          <CaptureBar
            cameraId={camera.id}
            photoLabel="Snapshot"
            recordLabel="Record"
            vertical={isSideways}
          />
        </View>
      </View>
    </View>
  );
}
