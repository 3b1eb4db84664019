import { MOVEMENT_SCREENS } from "../../utils/changes";
import { InventoryScreen } from "./InventoryScreen";
import { ItemDetailScreen } from "./ItemDetailScreen";
import { ItemEditorScreen } from "./ItemEditorScreen";
import { movementScreen } from "./MovementScreen";
import { SerialEditorScreen } from "./SerialEditorScreen";
import { TransferScreen } from "./TransferScreen";

export default [
  {
    name: "Inventory",
    path: "inventory",
    component: InventoryScreen,
    menu: { icon: "package", label: "inventory.title", order: 20 },
  },
  { name: "ItemDetail", path: "items/:itemId", component: ItemDetailScreen },
  { name: "ItemEditor", path: "edit-item", component: ItemEditorScreen },
  { name: "SerialEditor", path: "items/:itemId/serial", component: SerialEditorScreen },
  { name: "Transfer", path: "items/:itemId/transfer", component: TransferScreen },
  ...Object.entries(MOVEMENT_SCREENS).map(([type, name]) => ({
    name,
    path: `items/:itemId/${type.replace("_", "-")}`,
    component: movementScreen(type),
  })),
];
