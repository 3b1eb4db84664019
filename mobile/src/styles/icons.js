export const CATEGORY_ICONS = { bench_stock: "grid", tool: "tool", pol: "droplet", serialized: "hash", other: "box" };
export const TRANSACTION_ICONS = {
  issue: "arrow-up-right",
  turn_in: "corner-down-left",
  adjust: "sliders",
  receive: "truck",
  lost: "help-circle",
  broken: "alert-triangle",
  restock: "rotate-ccw",
  write_off: "x-circle",
  sent_out: "send",
  unserviceable: "alert-triangle",
  fit: "settings",
  pass: "users",
  transfer_out: "shuffle",
  transfer_in: "shuffle",
  undo: "rotate-ccw",
};
