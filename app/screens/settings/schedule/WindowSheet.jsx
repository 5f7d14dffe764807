import {
  crossesMidnight,
  scheduleSchema,
  scheduleWindowSchema,
} from "@gloaming/modules/rules";
import { useWatch } from "react-hook-form";
import Button from "../../../components/Button";
import FormSheet from "../../../components/FormSheet";
import Section from "../../../components/Section";
import useSchemaForm from "../../../hooks/useSchemaForm";
import DayPicker from "./DayPicker";
import TimeField from "./TimeField";

const EVERY_NIGHT = {
  days: [0, 1, 2, 3, 4, 5, 6],
  start: "18:00",
  end: "06:00",
};

/** Edits the window at `index`, or adds one if the schedule has none there. */
export default function WindowSheet({ schedule, index, onSave, onClose }) {
  const existing = schedule[index];
  const form = useSchemaForm(scheduleWindowSchema, existing ?? EVERY_NIGHT);
  const typed = useWatch({ control: form.control });

  const scheduleWith = (...windows) => [
    ...schedule.slice(0, index),
    ...windows,
    ...schedule.slice(index + 1),
  ];

  const save = form.submit((window) => {
    const { data, error } = scheduleSchema.safeParse(scheduleWith(window));
    if (error) throw new Error(error.issues[0].message);
    onSave(data);
  });

  return (
    <FormSheet
      title={`Window ${index + 1}`}
      form={form}
      submitLabel="Done"
      onSubmit={save}
      onClose={onClose}
    >
      <DayPicker control={form.control} />
      <Section>
        <TimeField form={form} name="start" label="Starts" />
        <TimeField
          form={form}
          name="end"
          label="Ends"
          detail={crossesMidnight(typed) && "On the next day"}
        />
      </Section>
      {existing && (
        <Button
          variant="danger"
          label="Remove window"
          onPress={() => onSave(scheduleWith())}
        />
      )}
    </FormSheet>
  );
}
