import { ReorderScreen } from "./ReorderScreen";

export default [
  {
    name: "Reorder",
    path: "reorder",
    component: ReorderScreen,
    menu: { icon: "shopping-cart", label: "reorder.title", order: 46 },
  },
];
