import { LabelsScreen } from "./labels/LabelsScreen";
import { SheetsScreen } from "./SheetsScreen";

export default [
  {
    name: "Sheets",
    path: "sheets",
    component: SheetsScreen,
    menu: { icon: "printer", label: "inspection.title", order: 50 },
  },
  { name: "Labels", path: "labels", component: LabelsScreen },
];
