import { View } from "react-native";
import styles from "./Footer.styles";

/** Stays in reach below what scrolls. Its rule says that there is more to scroll to. */
export default function Footer({ ruled, children }) {
  if (!children) return null;
  return <View style={[styles.footer, ruled && styles.ruled]}>{children}</View>;
}
