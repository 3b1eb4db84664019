import { CreateOrganizationScreen } from "./CreateOrganizationScreen";
import { JoinOrganizationScreen } from "./JoinOrganizationScreen";
import { OrgSelectScreen } from "./OrgSelectScreen";

const ofAccount = { stages: ["noOrganization", "member"], isPersonal: true };

export default [
  {
    name: "OrgSelect",
    path: "organizations",
    getComponent: () => OrgSelectScreen,
    ...ofAccount,
    menu: { icon: "shield", label: "orgs.title", order: 90 },
  },
  { name: "CreateOrganization", path: "organizations/new", getComponent: () => CreateOrganizationScreen, ...ofAccount },
  { name: "JoinOrganization", path: "organizations/join", getComponent: () => JoinOrganizationScreen, ...ofAccount },
];
