import { describeSetup } from "../services/setup.js";
import { answering } from "./answering.js";

export const describe = answering(200, ({ services }) => describeSetup(services));
