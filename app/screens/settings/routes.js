import SettingsScreen from "./SettingsScreen";

export default [{ name: "Settings", component: SettingsScreen }];
