import { useEffect } from "react";
import { AccessibilityInfo, Text as PlainText } from "react-native";
import { colors, type } from "../theme";

const QUIET_VARIANTS = ["secondary", "caption"];

// A browser would rather overflow a row than break a long word. A phone breaks it.
const SHRINKABLE = { minWidth: 0 };

// A phone's screen reader says nothing when an alert appears, unless it is told to.
function AlertText(props) {
  const message = props.children;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(message));
  }, [message]);
  return <PlainText {...props} />;
}

export default function Text({ variant = "body", tone, style, ...props }) {
  const usualTone = QUIET_VARIANTS.includes(variant) ? "secondary" : "text";
  const color = colors[tone ?? usualTone];
  const Words = props.role === "alert" ? AlertText : PlainText;
  return (
    <Words style={[SHRINKABLE, type[variant], { color }, style]} {...props} />
  );
}
