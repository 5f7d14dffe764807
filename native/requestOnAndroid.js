import { PermissionsAndroid, Platform } from "react-native";

/** Whether all were granted. iOS asks by itself, when a radio is first used. */
export default async function requestOnAndroid(permissions) {
  if (Platform.OS !== "android") return true;

  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(
    (permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED,
  );
}
