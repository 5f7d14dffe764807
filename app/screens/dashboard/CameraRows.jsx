import { can, describeSetting } from "@gloaming/modules/rules";
import { useNavigation } from "@react-navigation/native";
import Row from "../../components/Row";
import Section from "../../components/Section";
import useCloud from "../../hooks/useCloud";
import useMembers from "../../hooks/useMembers";
import useNewFileCount from "../../hooks/useNewFileCount";
import usePlacementSummary from "../../hooks/usePlacementSummary";
import { countOf, formatCount } from "../../utils/format";

function summariseFiles(newCount, fileCount) {
  if (newCount > 0) {
    return { value: `${formatCount(newCount)} new`, valueTone: "accent" };
  }
  return { value: fileCount > 0 && countOf(fileCount, "file") };
}

const summariseSettings = (settings) =>
  ["resolution", "videoSeconds"]
    .map((key) => describeSetting(key, settings[key]))
    .join(" · ");

/** The ways on from the dashboard that this user's role allows. */
export default function CameraRows({ camera, status }) {
  const { id: cameraId, role } = camera;
  const navigation = useNavigation();
  const newCount = useNewFileCount(cameraId);
  const placement = usePlacementSummary(cameraId);
  const settings = useCloud(({ rows }) => rows.settings.get(cameraId));
  const members = useMembers(cameraId);

  const leadingTo = (route) => ({
    label: route,
    onPress: () => navigation.navigate(route, { cameraId }),
  });

  return (
    <Section>
      <Row
        icon="images-outline"
        {...summariseFiles(newCount, status?.fileCount)}
        {...leadingTo("Files")}
      />
      <Row
        icon="location-outline"
        value={placement}
        {...leadingTo("Placement")}
      />
      {can(role, "changeSettings") && (
        <Row
          icon="options-outline"
          value={settings && summariseSettings(settings)}
          {...leadingTo("Settings")}
        />
      )}
      {can(role, "share") && (
        <Row
          icon="people-outline"
          value={
            members.length > 1 ? countOf(members.length, "member") : "Only you"
          }
          {...leadingTo("Sharing")}
        />
      )}
    </Section>
  );
}
