import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useZoom from "../hooks/useZoom";
import styles from "./ZoomView.styles";

/** Pinch, drag and double-tap. Until it is zoomed it leaves swipes to a pager around it. */
export default function ZoomView({ style, children, ...options }) {
  const { gesture, isZoomed, onLayout, zoomStyle } = useZoom(options);

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? "none" : "pan-x pan-y"}
    >
      <View
        collapsable={false}
        onLayout={onLayout}
        style={[styles.frame, style]}
      >
        <Animated.View
          testID="zoom-content"
          style={[styles.content, zoomStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
