import AddCameraScreen from "./AddCameraScreen";

export default [{ name: "AddCamera", component: AddCameraScreen }];
