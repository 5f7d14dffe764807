import useConfirm from "../hooks/useConfirm";
import Sheet from "./Sheet";
import SubmitButton from "./SubmitButton";

const DISCARD_QUESTION = {
  title: "Close without saving?",
  message: "What you typed here will be lost.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true,
};

/** An open sheet around a form. It asks before typed text is thrown away. */
export default function FormSheet({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
}) {
  const confirm = useConfirm();
  const { isDirty } = form.formState;

  async function askToClose() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={askToClose}
      footer={
        <SubmitButton form={form} label={submitLabel} onPress={onSubmit} />
      }
    >
      {children}
    </Sheet>
  );
}
