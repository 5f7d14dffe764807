import { useWatch } from "react-hook-form";
import { View } from "react-native";
import styles from "./CameraDetailsForm.styles";
import FormField from "./FormField";
import Notice from "./Notice";
import PillRow from "./PillRow";
import Text from "./Text";

const NEW_SITE = "new";

/** A camera's name and site, for a form from `useCameraDetailsForm`. */
export default function CameraDetailsForm({ form, onSubmit }) {
  const { control, formState, setValue, sites } = form;
  const { siteId, isNewSite } = useWatch({ control });

  const options = [
    { value: null, label: "No site" },
    ...sites.map((site) => ({ value: site.id, label: site.name })),
    { value: NEW_SITE, label: "New site" },
  ];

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
      <View style={styles.site}>
        <Text variant="secondary">Site</Text>
        <PillRow
          wrap
          label="Site"
          options={options}
          value={isNewSite ? NEW_SITE : siteId}
          onChange={chooseSite}
        />
      </View>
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
      <Notice tone="danger" message={formState.errors.root?.message} />
    </>
  );
}
