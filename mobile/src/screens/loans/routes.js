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
    getComponent: () => SignedOutScreen,
    menu: { icon: "user-check", label: "loans.title", order: 35 },
  },
  { name: "Incidents", path: "lost-and-broken", getComponent: () => IncidentsScreen },
  { name: "People", path: "people", getComponent: () => PeopleScreen },
  { name: "Person", path: "people/:personId", getComponent: () => PersonScreen },
  { name: "Pass", path: "people/:personId/pass", getComponent: () => PassScreen },
  { name: "Issue", path: "items/:itemId/issue", getComponent: () => IssueScreen },
  { name: "TurnIn", path: "items/:itemId/turn-in", getComponent: () => TurnInScreen },
  { name: "Report", path: "items/:itemId/report", getComponent: () => ReportScreen },
];
