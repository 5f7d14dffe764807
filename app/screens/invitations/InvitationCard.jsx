import { format } from "date-fns/format";
import { View } from "react-native";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import { capitalise } from "../../utils/format";
import { ROLE_POWERS } from "../../utils/roleWords";
import styles from "./InvitationCard.styles";
import useInvitationAnswer from "./useInvitationAnswer";

export default function InvitationCard({ invite }) {
  const { cameraName, invitedBy, role, expiresAt } = invite;
  const { accept, decline } = useInvitationAnswer(invite);

  const answer = (label, action) => ({
    label,
    "aria-label": `${label} ${cameraName}`,
    busy: action.busy,
    disabled: accept.busy || decline.busy,
    onPress: action.run,
    style: styles.answer,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="heading" style={styles.name}>
          {cameraName}
        </Text>
        <Badge label={capitalise(role)} />
      </View>
      <Text variant="secondary">
        From {invitedBy} · Expires {format(expiresAt, "d MMM")}
      </Text>
      <Text>{ROLE_POWERS[role]}</Text>
      <Notice
        tone="danger"
        message={(accept.error ?? decline.error)?.message}
      />
      <View style={styles.answers}>
        <Button compact variant="outline" {...answer("Decline", decline)} />
        <Button compact {...answer("Accept", accept)} />
      </View>
    </Card>
  );
}
