import { v5 } from "uuid";

const NAMESPACE = "6f1c2d0e-5b7a-4c39-9a55-0b3e8f47d2a1";

/** An id that the server and every device work out alike from the same parts. */
export const idFrom = (...parts) => v5(JSON.stringify(parts), NAMESPACE);
