import { formatStockNumber } from "../stockNumber.js";

const LONGEST_NAME = 110;

/** Components are not stock, so one is requested by a description, which also tells its request from others. */
export const descriptionOf = ({ serial, component }) =>
  [component.nomenclature.slice(0, LONGEST_NAME), formatStockNumber(component), serial.serialNumber]
    .filter(Boolean)
    .join(" · ");

/** The open requests for what one serial of a kit lacks of one component. */
export function requestsForShortage(state, shortage) {
  const wanted = descriptionOf(shortage);
  return state
    .requestsInState("open")
    .filter(({ description, sectionId }) => description === wanted && sectionId === shortage.item.sectionId);
}
