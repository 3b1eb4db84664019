import { CountItemScreen } from "./CountItemScreen";
import { InventoryScreen, LookupScreen } from "./InventoryScreen";
import { ItemDetailScreen } from "./ItemDetailScreen";
import { ItemEditorScreen } from "./ItemEditorScreen";
import { ReceiveScreen } from "./ReceiveScreen";
import { SerialEditorScreen } from "./SerialEditorScreen";
import { TransferScreen } from "./TransferScreen";

export default [
  {
    name: "Inventory",
    path: "inventory",
    component: InventoryScreen,
    menu: { icon: "package", label: "inventory.title", order: 20 },
  },
  { name: "Lookup", path: "lookup", component: LookupScreen },
  { name: "ItemDetail", path: "items/:itemId", component: ItemDetailScreen },
  { name: "ItemEditor", path: "edit-item", component: ItemEditorScreen },
  { name: "SerialEditor", path: "items/:itemId/serial", component: SerialEditorScreen },
  { name: "Transfer", path: "items/:itemId/transfer", component: TransferScreen },
  { name: "Adjust", path: "items/:itemId/adjust", component: CountItemScreen },
  { name: "Receive", path: "items/:itemId/receive", component: ReceiveScreen },
];
