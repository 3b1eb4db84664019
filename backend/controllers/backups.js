import { answering } from "./answering.js";

export const status = answering(200, ({ services }) => services.backups.status());
