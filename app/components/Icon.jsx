import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme";

export default function Icon({ size = 20, tone = "accent", ...props }) {
  return <Ionicons aria-hidden size={size} color={colors[tone]} {...props} />;
}
