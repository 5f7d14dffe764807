import DashboardScreen from "./DashboardScreen";

export default [{ name: "Dashboard", component: DashboardScreen }];
