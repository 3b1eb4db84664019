import { newId } from "../platform/ids";
import { submitChange } from "./queue";

/** Withdraws the member's own request, or clears one that has its answer. */
export const closeRequest = ({ id }) => submitChange({ kind: "request.close", clientId: newId(), requestId: id });
