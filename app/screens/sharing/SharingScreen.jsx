import { hasUndeliveredRevocations, LIMITS } from "@gloaming/modules/rules";
import { useState } from "react";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import useCamera from "../../hooks/useCamera";
import useMembers from "../../hooks/useMembers";
import useOpenInvites from "../../hooks/useOpenInvites";
import InviteSheet from "./InviteSheet";
import MemberRow from "./MemberRow";
import PendingInvite from "./PendingInvite";

export default function SharingScreen({ route }) {
  const { cameraId } = route.params;
  const camera = useCamera(cameraId);
  const members = useMembers(cameraId);
  const invites = useOpenInvites("cameraId", cameraId);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title="Sharing"
      subtitle={camera.name}
      footer={
        <Button
          icon="person-add-outline"
          label="Invite"
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <OfflineNotice consequence="Inviting and changing members need the internet." />
      {hasUndeliveredRevocations(camera) && (
        <Notice
          icon="time-outline"
          message="The camera has not heard that you took access away, so it still obeys those phones. Connect to it, or have a member connect, to tell it."
        />
      )}
      <Section
        title="Members"
        footer={
          members.length === 1
            ? "Only you have this camera. Anyone you invite will also see where it is."
            : "Every member can see where this camera is."
        }
      >
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </Section>
      {invites.length > 0 && (
        <Section
          title="Pending invites"
          footer={`An invite expires after ${LIMITS.inviteDays} days.`}
        >
          {invites.map((invite) => (
            <PendingInvite key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {isInviting && (
        <InviteSheet cameraId={cameraId} onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
}
