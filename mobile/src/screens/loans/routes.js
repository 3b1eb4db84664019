import { IncidentsScreen } from "./IncidentsScreen";
import { PeopleScreen } from "./PeopleScreen";
import { PersonScreen } from "./PersonScreen";
import { ReportScreen } from "./ReportScreen";
import { SignedOutScreen } from "./SignedOutScreen";

export default [
  {
    name: "SignedOut",
    path: "signed-out",
    component: SignedOutScreen,
    menu: { icon: "user-check", label: "loans.title", order: 35 },
  },
  { name: "Incidents", path: "lost-and-broken", component: IncidentsScreen },
  { name: "People", path: "people", component: PeopleScreen },
  { name: "Person", path: "people/:personId", component: PersonScreen },
  { name: "Report", path: "items/:itemId/report", component: ReportScreen },
];
