import Button from "../../components/Button";

export default function ChooseAnother({ pairing }) {
  return (
    <Button
      compact
      variant="plain"
      label="Choose another camera"
      onPress={pairing.start}
    />
  );
}
