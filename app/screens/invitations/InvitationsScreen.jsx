import Card from "../../components/Card";
import CardList from "../../components/CardList";
import EmailProof from "../../components/EmailProof";
import EmptyState from "../../components/EmptyState";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import useInvitations from "../../hooks/useInvitations";
import useUser from "../../hooks/useUser";
import InvitationCard from "./InvitationCard";
import styles from "./InvitationsScreen.styles";

function NoInvitations() {
  const { id, email, emailProven } = useUser();
  if (!id) return <EmptyState busy title="Looking for invitations" />;

  if (!emailProven) {
    return (
      <Card style={styles.proof}>
        <Text role="heading" aria-level={2} variant="heading">
          Confirm your email
        </Text>
        <EmailProof
          reason={`A shared camera shows where it stands, so invitations appear only once you have confirmed that ${email} is yours.`}
        />
      </Card>
    );
  }
  return (
    <EmptyState
      icon="mail-open-outline"
      title="No invitations"
      message={`When someone shares a camera with ${email}, it shows up here.`}
    />
  );
}

export default function InvitationsScreen() {
  const invitations = useInvitations();

  if (invitations.length === 0) {
    return (
      <Screen large title="Invitations">
        <OfflineNotice consequence="New invitations arrive at the next sync." />
        <NoInvitations />
      </Screen>
    );
  }
  return (
    <Screen large title="Invitations" scroll={false}>
      <CardList
        records={invitations}
        renderCard={(invite) => <InvitationCard invite={invite} />}
      >
        <OfflineNotice consequence="Answering needs the internet." />
      </CardList>
    </Screen>
  );
}
