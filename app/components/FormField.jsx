import { useController } from "react-hook-form";
import Field from "./Field";

/** Binds a Field, or an input with the same props, to one value of a form. */
export default function FormField({
  control,
  name,
  rules,
  as: Input = Field,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Input
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
