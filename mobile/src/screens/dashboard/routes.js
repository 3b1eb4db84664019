import { DashboardScreen } from "./DashboardScreen";

export default [
  { name: "Dashboard", path: "", component: DashboardScreen, menu: { icon: "home", label: "common.home", order: 10 } },
];
