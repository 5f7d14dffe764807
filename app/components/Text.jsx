import { Text as PlainText } from "react-native";
import { colors, type } from "../theme";

const QUIET_VARIANTS = ["secondary", "caption"];

export default function Text({ variant = "body", tone, style, ...props }) {
  const usualTone = QUIET_VARIANTS.includes(variant) ? "secondary" : "text";
  const color = colors[tone ?? usualTone];
  return <PlainText style={[type[variant], { color }, style]} {...props} />;
}
