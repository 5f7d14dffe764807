import { useState } from "react";
import useSyncSummary from "../hooks/useSyncSummary";
import Icon from "./Icon";
import styles from "./SyncLine.styles";
import SyncSheet from "./SyncSheet";
import Text from "./Text";
import Touchable from "./Touchable";

export default function SyncLine({ style }) {
  const { icon, tone, label } = useSyncSummary();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${label}. Show sync details`}
        onPress={() => setIsOpen(true)}
        style={[styles.line, style]}
      >
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="secondary" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
