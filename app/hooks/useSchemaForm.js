import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/**
 * A form checked by one of the rules' schemas. `submit(save)` makes a press handler
 * that shows a failure beside the field it names, or else as `errors.root`.
 */
export default function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submit = (save) =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch ({ field, message }) {
        const name = field in defaultValues ? field : "root";
        form.setError(name, { message }, { shouldFocus: true });
      }
    });

  return { ...form, submit };
}
