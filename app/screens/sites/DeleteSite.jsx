import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import useAction from "../../hooks/useAction";
import useConfirm from "../../hooks/useConfirm";
import useServices from "../../hooks/useServices";
import useSites from "../../hooks/useSites";

export default function DeleteSite({ site, onDeleted }) {
  const { cloud } = useServices();
  const confirm = useConfirm();
  const isInUse = useSites().some(
    ({ id, cameraCount }) => id === site.id && cameraCount > 0,
  );
  const question = {
    title: `Delete ${site.name}?`,
    message: "It has no cameras, so only its name is lost.",
    confirmLabel: "Delete",
    destructive: true,
  };

  const deletion = useAction(async () => {
    // A site in use is refused with the reason, so there is nothing to confirm.
    if (!isInUse && !(await confirm(question))) return;
    await cloud.removeSite(site.id);
    onDeleted();
  });

  return (
    <>
      <Section>
        <Row
          icon="trash-outline"
          tone="danger"
          label="Delete site"
          right={null}
          onPress={deletion.run}
        />
      </Section>
      <Notice tone="danger" message={deletion.error?.message} />
    </>
  );
}
