import { use, useEffect, useRef } from "react";
import { ScrollAreaContext } from "../context/scrollArea";
import Text from "./Text";

export default function FieldError({ message, isInputFocused = false, style }) {
  const textRef = useRef(null);
  const scrollIntoView = use(ScrollAreaContext);

  // The OS keeps a focused input above the keyboard, but not the error below it.
  useEffect(() => {
    if (message && isInputFocused) scrollIntoView?.(textRef.current);
  }, [message, isInputFocused, scrollIntoView]);

  if (!message) return null;
  return (
    <Text
      ref={textRef}
      role="alert"
      aria-live="polite"
      variant="secondary"
      tone="danger"
      style={style}
    >
      {message}
    </Text>
  );
}
