import { wifiForm } from "@gloaming/modules/rules";
import useSchemaForm from "./useSchemaForm";

const FIELD_BY_CODE = {
  wrongPassword: "wifiPassword",
  networkNotFound: "wifiSsid",
};

/** The form behind `WifiDetailsForm`, starting from a camera's record if it has one. */
export default function useWifiDetailsForm(camera) {
  const isOnNetwork = camera?.wifiMode === "network";
  const form = useSchemaForm(wifiForm, {
    wifiMode: isOnNetwork ? "network" : "hotspot",
    wifiSsid: isOnNetwork ? camera.wifiSsid : "",
    wifiPassword: "",
  });

  function blameField(error) {
    throw Object.assign(error, { field: FIELD_BY_CODE[error.code] });
  }

  return {
    ...form,
    submit: (send) => form.submit((values) => send(values).catch(blameField)),
  };
}
