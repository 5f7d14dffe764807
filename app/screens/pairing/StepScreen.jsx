import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import useHasVerticalSpace from "../../hooks/useHasVerticalSpace";
import styles from "./StepScreen.styles";

const STEPS = [1, 2, 3, 4];

/** The frame that every step of pairing shares. */
export default function StepScreen({
  step,
  icon,
  busy,
  title,
  message,
  footer,
  children,
}) {
  const hasVerticalSpace = useHasVerticalSpace();

  return (
    <Screen title="Add camera" footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${step} of ${STEPS.length}`}
        aria-valuemin={1}
        aria-valuemax={STEPS.length}
        aria-valuenow={step}
        style={styles.steps}
      >
        {STEPS.map((number) => (
          <View
            key={number}
            style={[styles.step, number <= step && styles.reached]}
          />
        ))}
      </View>
      <EmptyState
        icon={hasVerticalSpace ? icon : null}
        busy={busy}
        title={title}
        message={message}
        style={[styles.heading, !hasVerticalSpace && styles.tight]}
      />
      {children}
    </Screen>
  );
}
