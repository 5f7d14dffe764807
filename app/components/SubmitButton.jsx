import Button from "./Button";
import Notice from "./Notice";

/** A form's button, under the failure that belongs to none of its fields. */
export default function SubmitButton({ form, ...button }) {
  const { errors, isSubmitting } = form.formState;
  return (
    <>
      <Notice tone="danger" message={errors.root?.message} />
      <Button busy={isSubmitting} {...button} />
    </>
  );
}
