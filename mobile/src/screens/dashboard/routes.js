import { DashboardScreen } from "./DashboardScreen";
import { OverviewScreen } from "./overview/OverviewScreen";

export default [
  { name: "Dashboard", path: "", component: DashboardScreen, menu: { icon: "home", label: "common.home", order: 10 } },
  {
    name: "Overview",
    path: "overview",
    component: OverviewScreen,
    isPersonal: true,
    menu: { icon: "globe", label: "dashboard.overview.title", order: 70 },
  },
];
