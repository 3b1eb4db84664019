import { endDevice, listDevices } from "../services/sharedDevices.js";
import { answering } from "./answering.js";

export const list = answering(200, ({ services, member }) => listDevices(services, member));
export const end = answering(204, ({ services, member, params }) => endDevice(services, member, params.id));
