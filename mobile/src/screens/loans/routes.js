import { IncidentsScreen } from "./IncidentsScreen";
import { IssueScreen } from "./IssueScreen";
import { PassScreen } from "./PassScreen";
import { PeopleScreen } from "./PeopleScreen";
import { PersonScreen } from "./PersonScreen";
import { ReportScreen } from "./ReportScreen";
import { SignedOutScreen } from "./SignedOutScreen";
import { TurnInScreen } from "./TurnInScreen";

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
  { name: "Pass", path: "people/:personId/pass", component: PassScreen },
  { name: "Issue", path: "items/:itemId/issue", component: IssueScreen },
  { name: "TurnIn", path: "items/:itemId/turn-in", component: TurnInScreen },
  { name: "Report", path: "items/:itemId/report", component: ReportScreen },
];
