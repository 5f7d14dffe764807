import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import useAction from "../../hooks/useAction";
import useConfirm from "../../hooks/useConfirm";
import useServices from "../../hooks/useServices";

export default function SiteMenu({ site, onRename, onClose }) {
  const { cloud } = useServices();
  const confirm = useConfirm();
  const question = {
    title: `Delete ${site.name}?`,
    message: "It has no cameras, so only its name is lost.",
    confirmLabel: "Delete",
    destructive: true,
  };

  const deletion = useAction(async () => {
    // A site in use is refused with the reason, so there is nothing to confirm.
    if (site.cameraCount === 0 && !(await confirm(question))) return;
    await cloud.removeSite(site.id);
    onClose();
  });

  return (
    <Sheet visible title={site.name} onClose={onClose}>
      <Section>
        <Row icon="create-outline" label="Rename" onPress={onRename} />
        <Row
          icon="trash-outline"
          tone="danger"
          label="Delete site"
          right={null}
          onPress={deletion.run}
        />
      </Section>
      <Notice tone="danger" message={deletion.error?.message} />
    </Sheet>
  );
}
