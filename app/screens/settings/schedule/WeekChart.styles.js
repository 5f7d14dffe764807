import { StyleSheet } from "react-native";
import { colors } from "../../../theme";

const DAY_NAME_WIDTH = 34;
const HOUR_MARK_WIDTH = 14;
const BAR = { height: 9, borderRadius: 3 };

export default StyleSheet.create({
  chart: { gap: 2 },
  day: { flexDirection: "row", alignItems: "center" },
  dayName: { width: DAY_NAME_WIDTH },
  track: { ...BAR, flex: 1, backgroundColor: colors.line },
  armed: {
    ...BAR,
    position: "absolute",
    minWidth: 2,
    backgroundColor: colors.accent,
  },
  hours: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginLeft: DAY_NAME_WIDTH - HOUR_MARK_WIDTH / 2,
    marginRight: -HOUR_MARK_WIDTH / 2,
  },
});
