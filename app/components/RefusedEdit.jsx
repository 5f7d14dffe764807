import { View } from "react-native";
import useAction from "../hooks/useAction";
import useCloud from "../hooks/useCloud";
import useConfirm from "../hooks/useConfirm";
import useServices from "../hooks/useServices";
import { describeEdit, describeEditDetail } from "../utils/describeEdit";
import { countOf } from "../utils/format";
import Button from "./Button";
import Icon from "./Icon";
import styles from "./RefusedEdit.styles";
import Text from "./Text";

/** One change that the server refused. `placements` are those that go if it is discarded. */
export default function RefusedEdit({ edit, placements }) {
  const { cloud } = useServices();
  const sites = useCloud(({ rows }) => rows.site);
  const confirm = useConfirm();

  const retry = useAction(() => cloud.retryRefused(edit.id));
  const discard = useAction(async () => {
    const isSure =
      placements.length === 0 ||
      (await confirm({
        title: `Discard ${countOf(placements.length, "placement")}?`,
        message:
          "The position and notes are on this phone only, and will be lost.",
        confirmLabel: "Discard",
        destructive: true,
      }));
    if (isSure) await cloud.discardRefused(edit.id);
  });
  const { message } = retry.error ?? discard.error ?? edit;

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <Icon name="alert-circle-outline" tone="danger" />
        <View style={styles.words}>
          <Text role="alert" variant="strong">
            {message}
          </Text>
          <Text selectable>Not saved: {describeEdit(edit, sites)}</Text>
        </View>
      </View>
      {placements.map((placement) => (
        <View key={placement.id} style={styles.summary}>
          <Icon name="location-outline" tone="secondary" />
          <Text selectable variant="secondary" style={styles.words}>
            {describeEditDetail(placement)}
          </Text>
        </View>
      ))}
      <View style={styles.actions}>
        <Button compact variant="plain" label="Discard" onPress={discard.run} />
        {edit.code === "conflict" && (
          <Button
            compact
            variant="outline"
            label="Apply again"
            onPress={retry.run}
          />
        )}
      </View>
    </View>
  );
}
