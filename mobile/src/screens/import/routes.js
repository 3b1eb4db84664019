import { canSomewhere } from "@benchstock/domain/permissions.js";
import { ImportScreen } from "./ImportScreen";

const visible = (membership) => canSomewhere(membership, "import");

export default [
  {
    name: "Import",
    path: "import",
    getComponent: () => ImportScreen,
    menu: { icon: "upload", label: "import.title", order: 55, visible },
  },
];
