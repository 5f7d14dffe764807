import SitesScreen from "./SitesScreen";

export default [
  { name: "Sites", component: SitesScreen, tabIcon: "map-outline" },
];
