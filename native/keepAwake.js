import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export default {
  activate: activateKeepAwakeAsync,
  deactivate: deactivateKeepAwake,
};
