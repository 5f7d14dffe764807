import LiveViewScreen from "./LiveViewScreen";

export default [
  {
    name: "LiveView",
    component: LiveViewScreen,
    // Dragging a zoomed picture must not count as swiping back.
    options: { fullScreenGestureEnabled: false, autoHideHomeIndicator: true },
  },
];
