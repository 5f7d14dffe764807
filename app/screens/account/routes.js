import AccountScreen from "./AccountScreen";
import PrivacyScreen from "./PrivacyScreen";

export default [
  { name: "Account", component: AccountScreen, tabIcon: "person-outline" },
  { name: "Privacy", component: PrivacyScreen },
];
