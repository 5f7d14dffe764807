import SharingScreen from "./SharingScreen";

export default [{ name: "Sharing", component: SharingScreen }];
