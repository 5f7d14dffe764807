import { useEffect, useRef } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import useAndroidBack from "../hooks/useAndroidBack";
import Button from "./Button";
import styles from "./ConfirmDialog.styles";
import Text from "./Text";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  answer,
}) {
  const cancelButton = useRef(null);
  useEffect(() => cancelButton.current.focus(), []);

  // On a phone, `focus()` does not move the screen reader's cursor.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useAndroidBack(() => answer(false));

  return (
    <View style={styles.scrim}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text tone="secondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            onPress={() => answer(true)}
          />
          <Button
            ref={cancelButton}
            label={cancelLabel}
            variant="plain"
            onPress={() => answer(false)}
          />
        </ScrollView>
      </View>
    </View>
  );
}
