const STEPS = { increment: 1, decrement: -1 };

/** The props that let a screen reader step a control which others drag or tap. */
export default function adjustable({ label, value, max, text, onStep }) {
  return {
    accessible: true,
    // iOS gives VoiceOver no steps for role="slider".
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": max,
    "aria-valuenow": value,
    "aria-valuetext": text,
    accessibilityActions: Object.keys(STEPS).map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(STEPS[nativeEvent.actionName]),
  };
}
