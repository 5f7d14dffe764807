import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../theme";

/** The sun going down, inside the shutter's rounded square. */
export default function Logo({ size }) {
  const stroke = {
    stroke: colors.accent,
    strokeWidth: 4,
    strokeLinecap: "round",
  };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect
        x={2}
        y={2}
        width={92}
        height={92}
        rx={32}
        fill="none"
        {...stroke}
      />
      <Path d="M30 48a18 18 0 0 1 36 0z" fill={colors.accent} />
      <Path d="M21 55h54M32 64h32M42 73h12" {...stroke} />
    </Svg>
  );
}
