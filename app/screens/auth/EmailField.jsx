import FormField from "../../components/FormField";

export default function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
