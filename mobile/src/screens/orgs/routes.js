import { CreateOrganizationScreen } from "./CreateOrganizationScreen";
import { JoinOrganizationScreen } from "./JoinOrganizationScreen";
import { OrgSelectScreen } from "./OrgSelectScreen";

const stages = ["noOrganization", "member"];

export default [
  {
    name: "OrgSelect",
    path: "organizations",
    component: OrgSelectScreen,
    stages,
    menu: { icon: "shield", label: "orgs.title", order: 90 },
  },
  { name: "CreateOrganization", path: "organizations/new", component: CreateOrganizationScreen, stages },
  { name: "JoinOrganization", path: "organizations/join", component: JoinOrganizationScreen, stages },
];
