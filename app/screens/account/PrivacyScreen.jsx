import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import privacyNotice from "../../docs/privacyNotice";

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {privacyNotice.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Row label={text} />
        </Section>
      ))}
    </Screen>
  );
}
