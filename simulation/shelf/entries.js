/** What the deeds of a day have in common. */
import { toolsAt } from "./world.js";

export const movement = ({ itemId }, type, fields) => ({
  kind: "transaction",
  type,
  itemId,
  quantity: 1,
  jobRef: "WO-1",
  ...fields,
});

export const settlement = ({ itemId }, incidentId, result) => ({
  kind: "incident.settle",
  itemId,
  incidentId,
  result,
  quantity: 1,
  note: "Looked into",
});

export const loanOnScreen = (device, { itemId }, { serialId, jobRef, where }) => {
  const theirs = device
    .view()
    .loans()
    .filter((loan) => loan.itemId === itemId && loan.holder === where);
  return serialId ? theirs.find((loan) => loan.serialId === serialId) : theirs.find((loan) => loan.jobRef === jobRef);
};

export async function tell(day, device, fields, story) {
  const change = await device.enter(fields);
  if (change) day.stories.set(change.clientId, story ?? {});
  return change;
}

/** A deed that needs a tool in one of some places. */
export const withTool = (places, deed) => (day, device, stock) => {
  const tool = day.random.pick(toolsAt(stock, ...places));
  return tool && deed(day, device, stock, tool);
};
