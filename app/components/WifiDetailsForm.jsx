import { useController } from "react-hook-form";
import ChoiceList from "./ChoiceList";
import FormField from "./FormField";

const MODES = [
  {
    value: "hotspot",
    icon: "radio-outline",
    label: "Camera's own hotspot",
    detail: "For woods and fields. Works wherever you can stand near it.",
  },
  {
    value: "network",
    icon: "home-outline",
    label: "Local network",
    detail: "For the garden. Reach it from anywhere on the same WiFi.",
  },
];

function NetworkFields({ control, onSubmit }) {
  return (
    <>
      <FormField
        control={control}
        name="wifiSsid"
        label="Network name"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        secret
        control={control}
        name="wifiPassword"
        label="WiFi password"
        hint="It goes only to the camera. Leave it empty for an open network."
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

/** How a camera gets its WiFi, for a form from `useWifiDetailsForm`. */
export default function WifiDetailsForm({ form, onSubmit }) {
  const { control, formState } = form;
  const { value, onChange } = useController({
    control,
    name: "wifiMode",
  }).field;

  return (
    <>
      <ChoiceList
        label="WiFi"
        options={MODES}
        value={value}
        onChange={onChange}
        disabled={formState.isSubmitting}
      />
      {value === "network" && (
        <NetworkFields control={control} onSubmit={onSubmit} />
      )}
    </>
  );
}
