import { LabelsScreen } from "./labels/LabelsScreen";
import { SheetsScreen } from "./SheetsScreen";

export default [
  {
    name: "Sheets",
    path: "sheets",
    getComponent: () => SheetsScreen,
    menu: { icon: "printer", label: "inspection.title", order: 50 },
  },
  { name: "Labels", path: "labels", getComponent: () => LabelsScreen },
];
