import { can } from "@benchstock/domain/permissions.js";
import { WaitingPill } from "../../components/Cards/WaitingPill";
import { useView } from "../../hooks/useSnapshot";
import { AdminScreen } from "./AdminScreen";
import { adminsOnly } from "./adminsOnly";
import { DevicesScreen } from "./DevicesScreen";
import { MemberHistoryScreen } from "./MemberHistoryScreen";
import { MemberScreen } from "./MemberScreen";
import { MembersScreen } from "./MembersScreen";
import { SectionsScreen } from "./SectionsScreen";

const Badge = () => <WaitingPill count={useView().organization?.pendingMembers} />;
const visible = (membership) => can(membership, "administer");

export default [
  {
    name: "Admin",
    path: "admin",
    getComponent: adminsOnly(() => AdminScreen),
    menu: { icon: "users", label: "admin.title", order: 60, visible, Badge },
  },
  { name: "Members", path: "admin/members", getComponent: adminsOnly(() => MembersScreen) },
  { name: "Member", path: "admin/members/:memberId", getComponent: adminsOnly(() => MemberScreen) },
  { name: "MemberHistory", path: "admin/history", getComponent: adminsOnly(() => MemberHistoryScreen) },
  { name: "Devices", path: "admin/devices", getComponent: adminsOnly(() => DevicesScreen) },
  { name: "Sections", path: "admin/sections", getComponent: adminsOnly(() => SectionsScreen) },
];
