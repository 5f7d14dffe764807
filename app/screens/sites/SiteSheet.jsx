import { siteForm } from "@gloaming/modules/rules";
import FormField from "../../components/FormField";
import FormSheet from "../../components/FormSheet";
import useSchemaForm from "../../hooks/useSchemaForm";
import useServices from "../../hooks/useServices";

/** Renames a site, or adds one when `site` has no id. */
export default function SiteSheet({ site, onClose }) {
  const { cloud } = useServices();
  const form = useSchemaForm(siteForm, { name: site.name });
  const isNew = site.id === null;

  const save = form.submit(async ({ name }) => {
    await (isNew ? cloud.addSite(name) : cloud.renameSite(site.id, name));
    onClose();
  });

  return (
    <FormSheet
      title={isNew ? "New site" : "Rename site"}
      form={form}
      submitLabel={isNew ? "Create site" : "Save name"}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Site name"
        autoFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
