import { CountScreen } from "./CountScreen";
import { CountsScreen } from "./CountsScreen";
import { FinishCountScreen } from "./FinishCountScreen";
import { NewCountScreen } from "./NewCountScreen";

export default [
  {
    name: "Counts",
    path: "counts",
    component: CountsScreen,
    menu: { icon: "clipboard", label: "counts.title", order: 42 },
  },
  { name: "NewCount", path: "new-count", component: NewCountScreen },
  { name: "Count", path: "counts/:countId", component: CountScreen },
  { name: "FinishCount", path: "counts/:countId/finish", component: FinishCountScreen },
];
