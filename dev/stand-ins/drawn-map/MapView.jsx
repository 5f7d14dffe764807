import { useImperativeHandle, useState } from "react";
import { View } from "react-native";
import Countryside from "./Countryside.jsx";
import { createProjection, ProjectionContext } from "./projection.js";
import useDrag from "./useDrag.js";

const PRESS_SLOP = 4;

export default function MapView({
  ref,
  initialRegion,
  scrollEnabled = true,
  onMapReady,
  onPress,
  style,
  children,
}) {
  const [centre, setCentre] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const projection = createProjection(
    centre,
    initialRegion.latitudeDelta,
    height,
  );

  useImperativeHandle(ref, () => ({
    animateCamera: (camera) => height > 0 && setCentre(camera.center),
  }));

  function layOut({ nativeEvent }) {
    setSize(nativeEvent.layout);
    onMapReady?.();
  }

  function press({ currentTarget, clientX, clientY }) {
    const frame = currentTarget.getBoundingClientRect();
    const coordinate = projection.coordinateOf({
      x: ((clientX - frame.left) / frame.width - 0.5) * width,
      y: ((clientY - frame.top) / frame.height - 0.5) * height,
    });
    onPress?.({ nativeEvent: { coordinate } });
  }

  const { offset, handlers } = useDrag(({ x, y }, event) => {
    if (Math.hypot(x, y) < PRESS_SLOP) press(event);
    else setCentre(projection.coordinateOf({ x: -x, y: -y }));
  });
  const corner = { x: -width / 2 - offset.x, y: -height / 2 - offset.y };

  return (
    <View style={style} onLayout={layOut}>
      {height > 0 && (
        <svg
          width={width}
          height={height}
          viewBox={`${corner.x} ${corner.y} ${width} ${height}`}
          {...(scrollEnabled && handlers)}
        >
          <ProjectionContext value={projection}>
            <Countryside {...corner} width={width} height={height} />
            {children}
          </ProjectionContext>
        </svg>
      )}
    </View>
  );
}
