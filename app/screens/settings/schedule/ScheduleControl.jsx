import {
  describeDays,
  describeHours,
  MAX_WINDOWS,
} from "@gloaming/modules/rules";
import { useState } from "react";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import styles from "./ScheduleControl.styles";
import WeekChart from "./WeekChart";
import WindowSheet from "./WindowSheet";

export default function ScheduleControl({
  setting,
  value: schedule,
  disabled,
  onChange,
}) {
  const [openIndex, setOpenIndex] = useState(null);

  function save(changed) {
    onChange(changed);
    setOpenIndex(null);
  }

  return (
    <>
      <WeekChart schedule={schedule} summary={setting.describe(schedule)} />

      {schedule.map((window, index) => (
        <Row
          key={index}
          icon="alarm-outline"
          label={describeHours(window)}
          detail={`Window ${index + 1} · ${describeDays(window)}`}
          disabled={disabled}
          onPress={() => setOpenIndex(index)}
          style={styles.window}
        />
      ))}

      {schedule.length < MAX_WINDOWS ? (
        <Button
          compact
          variant="outline"
          icon="add"
          label="Add window"
          disabled={disabled}
          onPress={() => setOpenIndex(schedule.length)}
          style={styles.add}
        />
      ) : (
        <Text variant="secondary">
          A camera holds at most {MAX_WINDOWS} windows.
        </Text>
      )}

      {openIndex !== null && (
        <WindowSheet
          schedule={schedule}
          index={openIndex}
          onSave={save}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
