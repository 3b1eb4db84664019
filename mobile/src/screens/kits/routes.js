import { ComponentScreen } from "./ComponentScreen";
import { KitImportScreen } from "./KitImportScreen";
import { KitScreen } from "./KitScreen";

export default [
  { name: "Kit", path: "items/:itemId/kit", component: KitScreen },
  { name: "KitComponent", path: "items/:itemId/kit/component", component: ComponentScreen },
  { name: "KitImport", path: "items/:itemId/kit/import", component: KitImportScreen },
];
