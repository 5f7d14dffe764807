import { useState } from "react";
import Row from "../../components/Row";
import Section from "../../components/Section";
import useUser from "../../hooks/useUser";
import NameSheet from "./NameSheet";
import PasswordSheet from "./PasswordSheet";

export default function Profile() {
  const user = useUser();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Section>
      <Row icon="mail-outline" label="Email" detail={user.email} />
      {Boolean(user.id) && (
        <>
          <Row
            icon="person-outline"
            label="Display name"
            detail={user.displayName ?? "Not set"}
            onPress={() => setSheet("name")}
          />
          <Row
            icon="key-outline"
            label={user.hasPassword ? "Change password" : "Set a password"}
            onPress={() => setSheet("password")}
          />
        </>
      )}
      {sheet === "name" && <NameSheet user={user} onClose={close} />}
      {sheet === "password" && <PasswordSheet user={user} onClose={close} />}
    </Section>
  );
}
