import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import styles from "./StepScreen.styles";

const STEPS = [1, 2, 3, 4];

/** The frame that every step of pairing shares. */
export default function StepScreen({ step, footer, children, ...heading }) {
  return (
    <Screen title="Add camera" footer={footer}>
      <View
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
      <EmptyState style={styles.heading} {...heading} />
      {children}
    </Screen>
  );
}
