import { useController } from "react-hook-form";
import { View } from "react-native";
import FormField from "./FormField";
import Icon from "./Icon";
import Notice from "./Notice";
import Row from "./Row";
import Section from "./Section";

const MODES = [
  {
    mode: "hotspot",
    icon: "radio-outline",
    label: "Camera's own hotspot",
    detail: "For woods and fields. Works wherever you can stand near it.",
  },
  {
    mode: "network",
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
      <Section>
        <View role="radiogroup" aria-label="WiFi">
          {MODES.map(({ mode, ...row }) => (
            <Row
              key={mode}
              role="radio"
              aria-checked={mode === value}
              disabled={formState.isSubmitting}
              onPress={() => onChange(mode)}
              right={
                mode === value ? (
                  <Icon name="radio-button-on" size={24} />
                ) : (
                  <Icon name="radio-button-off" size={24} tone="secondary" />
                )
              }
              {...row}
            />
          ))}
        </View>
      </Section>
      {value === "network" && (
        <NetworkFields control={control} onSubmit={onSubmit} />
      )}
      <Notice tone="danger" message={formState.errors.root?.message} />
    </>
  );
}
