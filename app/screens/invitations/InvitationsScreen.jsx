import CardList from "../../components/CardList";
import EmailProof from "../../components/EmailProof";
import EmptyState from "../../components/EmptyState";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import useInvitations from "../../hooks/useInvitations";
import useIsFirstSyncRunning from "../../hooks/useIsFirstSyncRunning";
import useUser from "../../hooks/useUser";
import InvitationCard from "./InvitationCard";

function NoInvitations() {
  const { id, email, emailProven } = useUser();
  const isFirstSyncRunning = useIsFirstSyncRunning();

  if (!id && isFirstSyncRunning) {
    return <EmptyState busy title="Looking for invitations" />;
  }
  if (id && !emailProven) {
    return (
      <EmptyState icon="mail-unread-outline" title="Confirm your email">
        <EmailProof
          reason={`Invitations to ${email} appear once you have shown that the address is yours.`}
        />
      </EmptyState>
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
