import { CountScreen } from "./CountScreen";
import { CountsScreen } from "./CountsScreen";
import { FinishCountScreen } from "./FinishCountScreen";
import { NewCountScreen } from "./NewCountScreen";

export default [
  {
    name: "Counts",
    path: "counts",
    getComponent: () => CountsScreen,
    menu: { icon: "clipboard", label: "counts.title", order: 42 },
  },
  { name: "NewCount", path: "new-count", getComponent: () => NewCountScreen },
  { name: "Count", path: "counts/:countId", getComponent: () => CountScreen },
  { name: "FinishCount", path: "counts/:countId/finish", getComponent: () => FinishCountScreen },
];
