import { useWatch } from "react-hook-form";
import FormField from "./FormField";
import SitePicker, { NEW_SITE } from "./SitePicker";

/** A camera's name and site, for a form from `useCameraDetailsForm`. */
export default function CameraDetailsForm({ form, onSubmit }) {
  const { control, setValue, sites } = form;
  const { siteId, isNewSite } = useWatch({ control });

  function chooseSite(choice) {
    const isNew = choice === NEW_SITE;
    setValue("isNewSite", isNew, { shouldDirty: true });
    if (!isNew) setValue("siteId", choice, { shouldDirty: true });
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Camera name"
        placeholder="Heron bend"
        returnKeyType="done"
        selectTextOnFocus
      />
      <SitePicker
        sites={sites}
        value={isNewSite ? NEW_SITE : siteId}
        onChange={chooseSite}
      />
      {isNewSite && (
        <FormField
          control={control}
          name="siteName"
          label="Site name"
          placeholder="Mill Wood"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
