import { useState } from "react";

/** Tracks the focus of the TextInput that receives `focusHandlers`, and forwards blur events to `onBlur`. */
export default function useInputFocus(onBlur) {
  const [isFocused, setIsFocused] = useState(false);

  const focusHandlers = {
    onFocus: () => setIsFocused(true),
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusHandlers };
}
