import { useSession } from "../../stores/session";
import { DashboardScreen } from "./DashboardScreen";
import { OverviewScreen } from "./overview/OverviewScreen";

/** It keeps its place in the stack, and so in the browser's history, but starts afresh in each organization. */
function Home(props) {
  const orgId = useSession((session) => session.orgId);
  return <DashboardScreen key={orgId} {...props} />;
}

export default [
  {
    name: "Dashboard",
    path: "",
    getComponent: () => Home,
    outlivesSwitch: true,
    menu: { icon: "home", label: "common.home", order: 10 },
  },
  {
    name: "Overview",
    path: "overview",
    getComponent: () => OverviewScreen,
    isPersonal: true,
    outlivesSwitch: true,
    menu: { icon: "globe", label: "dashboard.overview.title", order: 70 },
  },
];
