import { ReorderScreen } from "./ReorderScreen";
import { RequestScreen } from "./RequestScreen";

export default [
  {
    name: "Reorder",
    path: "reorder",
    getComponent: () => ReorderScreen,
    menu: { icon: "shopping-cart", label: "reorder.title", order: 46 },
  },
  { name: "Request", path: "request", getComponent: () => RequestScreen },
];
