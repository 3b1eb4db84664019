import { ComponentScreen } from "./ComponentScreen";
import { KitImportScreen } from "./KitImportScreen";
import { KitScreen } from "./KitScreen";

export default [
  { name: "Kit", path: "items/:itemId/kit", getComponent: () => KitScreen },
  { name: "KitComponent", path: "items/:itemId/kit/component", getComponent: () => ComponentScreen },
  { name: "KitImport", path: "items/:itemId/kit/import", getComponent: () => KitImportScreen },
];
