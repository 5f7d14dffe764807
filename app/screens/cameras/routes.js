import CameraListScreen from "./CameraListScreen";

export default [
  { name: "Cameras", component: CameraListScreen, tabIcon: "camera-outline" },
];
