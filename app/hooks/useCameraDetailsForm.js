import { cameraForm, siteNameSchema } from "@gloaming/modules/rules";
import { z } from "zod";
import useSchemaForm from "./useSchemaForm";
import useServices from "./useServices";
import useSites from "./useSites";

const schema = z.discriminatedUnion("isNewSite", [
  cameraForm.extend({ isNewSite: z.literal(false) }),
  cameraForm.extend({ isNewSite: z.literal(true), siteName: siteNameSchema }),
]);

/** The form behind `CameraDetailsForm`. `submit(save)` hands over `{ name, siteId }`. */
export default function useCameraDetailsForm({ name, siteId = null }) {
  const { cloud } = useServices();
  const sites = useSites().filter((site) => site.mine);
  const form = useSchemaForm(schema, {
    name,
    siteId,
    isNewSite: false,
    siteName: "",
  });

  function siteCalled(siteName) {
    const isSame = (site) => site.name.toLowerCase() === siteName.toLowerCase();
    return sites.find(isSame)?.id ?? cloud.addSite(siteName);
  }

  const submit = (save) =>
    form.submit(async ({ isNewSite, siteName, ...details }) => {
      const chosenId = isNewSite ? await siteCalled(siteName) : details.siteId;
      await save({ ...details, siteId: chosenId });
    });

  return { ...form, sites, submit };
}
