import Button from "../../../components/Button";

export default function SelectButton({ selection }) {
  const { isActive, stop, selectNone } = selection;
  return (
    <Button
      compact
      variant="plain"
      label={isActive ? "Done" : "Select"}
      onPress={isActive ? stop : selectNone}
    />
  );
}
