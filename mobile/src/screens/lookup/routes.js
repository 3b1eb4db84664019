import { LookupScreen } from "./LookupScreen";

export default [
  {
    name: "Lookup",
    path: "lookup",
    component: LookupScreen,
    menu: { icon: "maximize", label: "catalog.lookup.title", order: 25 },
  },
];
