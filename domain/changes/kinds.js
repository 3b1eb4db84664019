/**
 * Every kind of change. Each declares:
 *
 * - `name`, its `kind` in a batch; `route` and `status`, its own call; `schema` and `checkFields(change)`.
 * - `movesNoStock`, if its author may dismiss its review. `mayLackAnId`, if its own call needs no `clientId`.
 * - `overwritesFields`, if it edits an item or a serial field by field.
 * - `complete(input)`, if given, fills in fields that follow from others before the schema reads them.
 * - `happenedAt(state, change)`, if given: the time of what the change tells of, where that is not its own.
 *   `isCount(change)`, if it may be a count, which has a time of its own even when it corrects a refused one.
 * - `isDelivery(change)`, if it may bring stock into a section or undo that, which answers requests.
 * - `serialsAltered(state, change)`, if it may end, rename or move what kits lack, other than by a check or a fill.
 * - `answer(change)`: the `[record, id]` of the row that its call answers with, if any.
 *   `present(row, change)`, if given, makes the answer of that row.
 * - `right(change)`: what its author must be allowed in the section.
 * - `asSeen(state, change)`, if given: the fields that say what its author saw. A device adds them when it is confirmed.
 * - `reads(state, change)`: asks for every row that the rest will read. It runs again as rows arrive, so it may follow
 *   one row to the next. On the server, reading any other row throws.
 * - `subjects(state, change)`: what it is about, as a list of `{itemId?, sectionId?}`.
 * - `check(context, right, kindOf)`: throws the Refusal that it earns, if any.
 * - `effect(context)`: the rows that it writes, as a list of `[record, row]`.
 */
export { countBin, countLine } from "./countLines.js";
export { createItem } from "./createItem.js";
export { createPerson } from "./createPerson.js";
export { createSerial } from "./createSerial.js";
export { deleteItem } from "./deleteItem.js";
export { deletePhoto } from "./deletePhoto.js";
export { dismissReview } from "./dismissReview.js";
export { finishCount } from "./finishCount.js";
export { fitLoan } from "./fitLoan.js";
export { checkKit } from "./kits/checkKit.js";
export { createComponent, editKit } from "./kits/editList.js";
export { fillKit } from "./kits/fillKit.js";
export { mergePerson } from "./mergePerson.js";
export { cancelOrder, createOrder } from "./orders.js";
export { passLoan } from "./passLoan.js";
export { postCount } from "./postCount.js";
export { reportIncident } from "./reportIncident.js";
export { answerRequest, closeRequest, createRequest, matchRequest } from "./requests.js";
export { settleIncident } from "./settleIncident.js";
export { settleSurplus } from "./settleSurplus.js";
export { startCount } from "./startCount.js";
export { signHandover } from "./signHandover.js";
export { transaction } from "./transaction.js";
export { transfer } from "./transfer.js";
export { updateItem } from "./updateItem.js";
export { updateLoan } from "./updateLoan.js";
export { updateLots } from "./updateLots.js";
export { updatePerson } from "./updatePerson.js";
export { updateSerial } from "./updateSerial.js";
