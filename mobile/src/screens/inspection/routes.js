import { LabelsScreen } from "./labels/LabelsScreen";
import { SheetsScreen } from "./SheetsScreen";
import { SignedOutScreen } from "./SignedOutScreen";

export default [
  {
    name: "SignedOut",
    path: "signed-out",
    component: SignedOutScreen,
    menu: { icon: "user-check", label: "inspection.signedOut.title", order: 35 },
  },
  {
    name: "Sheets",
    path: "sheets",
    component: SheetsScreen,
    menu: { icon: "printer", label: "inspection.title", order: 50 },
  },
  { name: "Labels", path: "labels", component: LabelsScreen },
];
