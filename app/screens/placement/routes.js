import NewPlacementScreen from "./NewPlacementScreen";
import PastPlacementScreen from "./PastPlacementScreen";
import PlacementScreen from "./PlacementScreen";

export default [
  { name: "Placement", component: PlacementScreen },
  { name: "NewPlacement", component: NewPlacementScreen },
  { name: "PastPlacement", component: PastPlacementScreen },
];
