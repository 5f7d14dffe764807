import SettingsScreen from "./SettingsScreen";

export default [
  {
    name: "Settings",
    component: SettingsScreen,
    // Dragging a slider must not count as swiping back.
    options: { fullScreenGestureEnabled: false },
  },
];
