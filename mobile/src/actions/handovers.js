import { fetchHandover } from "../services/handovers";
import { currentClient } from "../stores/session";

/** `{transactions, signature}`, or null for a handover that has not reached the server. */
export const loadHandover = (id) =>
  fetchHandover(currentClient(), id).catch((error) => (error.status === 404 ? null : Promise.reject(error)));
