import { Page } from "../../components/Common";

const Dashboard = () => <Page title="Dashboard" />;

export default [
  { name: "Dashboard", path: "", component: Dashboard, menu: { icon: "home", label: "common.home", order: 0 } },
];
