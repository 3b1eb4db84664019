import { sendComponentSheet } from "../services/imports";
import { currentClient } from "../stores/session";

/** Has the server read a sheet. Resolves to `{components, problems, warnings}`, and saves nothing. */
export const readComponentSheet = (itemId, file) => sendComponentSheet(currentClient(), { itemId, file });
