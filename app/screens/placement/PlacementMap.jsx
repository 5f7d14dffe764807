import { formatCoordinates } from "@gloaming/modules/rules";
import { useEffect, useRef, useState } from "react";
import usePlatform from "../../hooks/usePlatform";
import { colors } from "../../theme";
import MapFrame from "./MapFrame";
import styles from "./PlacementMap.styles";

// About 130 m from top to bottom.
const SPAN = { latitudeDelta: 0.0012, longitudeDelta: 0.0012 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** The `pin`, and the accuracy circle of a GPS `fix`. With `onMove` the pin can be moved. */
export default function PlacementMap({ pin, fix, onMove }) {
  const { isAvailable, MapView, Marker, Circle } = usePlatform().map;
  const view = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { lat, lng } = pin;
  const isEditable = Boolean(onMove);

  useEffect(() => {
    // A map drops what it is told before it is ready.
    if (!isReady) return;
    view.current?.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isReady, lat, lng]);

  if (!isAvailable()) return null;

  function move({ nativeEvent: { action, coordinate } }) {
    // A tap on the pin reaches the map as well, and is no wish to move it.
    if (action === "marker-press") return;
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapFrame
      accessible
      role="img"
      aria-label={`Map with a pin at ${formatCoordinates(pin)}`}
    >
      <MapView
        ref={view}
        initialRegion={{ ...toCoordinate(pin), ...SPAN }}
        userInterfaceStyle="dark"
        scrollEnabled={isEditable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={move}
        style={styles.map}
      >
        {fix?.accuracyM > 0 && (
          <Circle
            center={toCoordinate(fix)}
            radius={fix.accuracyM}
            strokeColor={colors.accent}
            fillColor={colors.accentWash}
          />
        )}
        <Marker
          coordinate={toCoordinate(pin)}
          pinColor={colors.accent}
          draggable={isEditable}
          onDragEnd={move}
        />
      </MapView>
    </MapFrame>
  );
}
