import ActionRow from "../../components/ActionRow";
import Row from "../../components/Row";
import Section from "../../components/Section";
import useCloud from "../../hooks/useCloud";
import useConfirmedAction from "../../hooks/useConfirmedAction";
import useNow from "../../hooks/useNow";
import useServices from "../../hooks/useServices";
import { formatAgo } from "../../utils/format";

const SYSTEMS = { ios: "iOS", android: "Android" };

const lastUsed = (device) => Date.parse(device.lastSyncAt ?? device.createdAt);

function describe({ name, platform, lastSyncAt }, now) {
  const synced = lastSyncAt
    ? `Synced ${formatAgo(lastSyncAt, now)}`
    : "Not synced yet";
  return {
    icon: "phone-portrait-outline",
    label: name || "Unnamed device",
    detail: platform ? `${SYSTEMS[platform]} · ${synced}` : synced,
  };
}

function OtherDevice({ id, ...row }) {
  const { cloud } = useServices();
  const signOut = useConfirmedAction(
    {
      title: `Sign out ${row.label}?`,
      message:
        "It loses your account at once. Each camera stops obeying it after you or another member next connects.",
      confirmLabel: "Sign out",
    },
    () => cloud.signOutDevice(id),
  );
  return <ActionRow {...row} actionLabel="Sign out" action={signOut} />;
}

export default function Devices() {
  const { deviceId } = useServices().cloud;
  const devices = useCloud(({ rows }) => rows.device);
  const lastSyncAt = useCloud(({ status }) => status.lastSyncAt);
  const now = useNow();
  if (!devices.has(deviceId)) return null;

  const others = [...devices.values()]
    .filter(({ id }) => id !== deviceId)
    .sort((a, b) => lastUsed(b) - lastUsed(a));

  return (
    <Section title="Devices">
      <Row
        {...describe({ ...devices.get(deviceId), lastSyncAt }, now)}
        value="This device"
      />
      {others.map((device) => (
        <OtherDevice
          key={device.id}
          id={device.id}
          {...describe(device, now)}
        />
      ))}
    </Section>
  );
}
