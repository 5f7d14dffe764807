import { Image } from "expo-image";
import { useState } from "react";
import ZoomView from "../../../components/ZoomView";
import styles from "./Page.styles";
import PageNote from "./PageNote";
import Still from "./Still";
import useFullPicture from "./useFullPicture";

function describeFetch({ fraction, error }) {
  if (error?.code === "wifiNeeded") return "Preview only";
  if (error) return error.message;
  return fraction >= 0 && `Full picture ${Math.round(fraction * 100)}%`;
}

function ZoomablePhoto({ cameraId, file, isZoomed, children, ...zoom }) {
  const full = useFullPicture(cameraId, file);
  const [isDamaged, setIsDamaged] = useState(false);
  // Measured, since the size that the card gives is that before EXIF rotation.
  const [aspect, setAspect] = useState();
  const note = isDamaged
    ? "This picture is damaged and cannot be shown in full."
    : describeFetch(full);

  return (
    <>
      <ZoomView {...zoom} contentAspect={aspect}>
        {children}
        {full.uri && !isDamaged && (
          <Image
            source={full.uri}
            accessibilityLabel={`Photo ${file.name}`}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={!isZoomed}
            onLoad={({ source }) => setAspect(source.width / source.height)}
            onError={() => setIsDamaged(true)}
            style={styles.picture}
          />
        )}
      </ZoomView>
      <PageNote text={note} />
    </>
  );
}

/** The thumbnail at once, a preview over it soon, and the full picture over both. */
export default function PhotoPage({ isCurrent, ...page }) {
  const still = <Still cameraId={page.cameraId} file={page.file} />;
  return (
    <>
      {!page.isZoomed && still}
      {isCurrent && <ZoomablePhoto {...page}>{still}</ZoomablePhoto>}
    </>
  );
}
