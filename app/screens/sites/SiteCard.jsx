import { useNavigation } from "@react-navigation/native";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import Row from "../../components/Row";
import { countOf } from "../../utils/format";
import styles from "./SiteCard.styles";

function describe({ cameraCount, mine }) {
  const cameras =
    cameraCount > 0 ? countOf(cameraCount, "camera") : "No cameras";
  return mine ? cameras : `${cameras} · Shared with you`;
}

export default function SiteCard({ site, onMenu }) {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Row
        icon="leaf-outline"
        label={site.name}
        detail={describe(site)}
        right={null}
        onPress={() =>
          navigation.navigate("Cameras", {
            siteId: site.id,
            firstSiteId: site.id,
          })
        }
        style={styles.site}
      />
      {site.mine && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${site.name}`}
          onPress={onMenu}
        />
      )}
    </Card>
  );
}
