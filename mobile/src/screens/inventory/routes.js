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
    getComponent: () => InventoryScreen,
    menu: { icon: "package", label: "inventory.title", order: 20 },
  },
  { name: "Lookup", path: "lookup", getComponent: () => LookupScreen },
  { name: "ItemDetail", path: "items/:itemId", getComponent: () => ItemDetailScreen },
  { name: "ItemEditor", path: "edit-item", getComponent: () => ItemEditorScreen },
  { name: "SerialEditor", path: "items/:itemId/serial", getComponent: () => SerialEditorScreen },
  { name: "Transfer", path: "items/:itemId/transfer", getComponent: () => TransferScreen },
  { name: "Adjust", path: "items/:itemId/adjust", getComponent: () => CountItemScreen },
  { name: "Receive", path: "items/:itemId/receive", getComponent: () => ReceiveScreen },
];
