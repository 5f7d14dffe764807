import LiveViewScreen from "./LiveViewScreen";

export default [
  {
    name: "LiveView",
    component: LiveViewScreen,
    options: { autoHideHomeIndicator: true },
  },
];
