import { readHandover } from "../services/handovers.js";
import { answering } from "./answering.js";

export const handover = answering(200, ({ services, member, params }) => readHandover(services, member, params.id));
