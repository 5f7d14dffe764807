import { fieldOf } from "@gloaming/modules/camera-link";
import { SETTINGS } from "@gloaming/modules/rules";
import Section from "../../components/Section";
import SettingField from "./SettingField";

const GROUPS = [...new Set(SETTINGS.map(({ group }) => group))];

export default function SettingGroups({ draft, onEdit }) {
  const renderField = (setting, index) => (
    <SettingField
      key={setting.key}
      setting={setting}
      field={fieldOf(draft, setting.key)}
      choices={draft.offered[setting.key] ?? setting.values}
      disabled={draft.applying}
      isFirst={index === 0}
      onChange={(value) => onEdit(setting.key, value)}
    />
  );

  return GROUPS.map((title) => (
    <Section key={title} title={title}>
      {SETTINGS.filter(({ group }) => group === title).map(renderField)}
    </Section>
  ));
}
