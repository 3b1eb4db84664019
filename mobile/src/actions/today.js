import { currentEngine } from "../stores/engines";
import { todayOf } from "../utils/days";

/** The calendar day here, by the server's clock. */
export const today = () => todayOf(currentEngine().snapshot().view);
