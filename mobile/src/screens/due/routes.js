import { DueScreen } from "./DueScreen";

export default [
  {
    name: "Due",
    path: "due",
    getComponent: () => DueScreen,
    menu: { icon: "calendar", label: "due.title", order: 44 },
  },
];
