import { clientFor, useSession } from "./session";

/** The client of the organization on screen. */
export const currentClient = () => clientFor(useSession.getState().orgId);
