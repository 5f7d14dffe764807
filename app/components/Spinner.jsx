import { ActivityIndicator } from "react-native";
import { colors } from "../theme";

/** Always stands beside words that say what is awaited, so screen readers skip it. */
export default function Spinner({ tone = "accent", ...props }) {
  return <ActivityIndicator aria-hidden color={colors[tone]} {...props} />;
}
