import { useState } from "react";

/** Whether a ScrollView that is given `measuring` holds more than it shows. */
export default function useOverflow() {
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);

  return {
    overflows: Math.floor(fullHeight) > Math.ceil(shownHeight),
    measuring: {
      onLayout: ({ nativeEvent }) => setShownHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setFullHeight(height),
    },
  };
}
