import Text from "./Text";

export default function FieldError({ message, style }) {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      tone="danger"
      style={style}
    >
      {message}
    </Text>
  );
}
