/** A phone runs one copy of the app. */
export const sessionChannel = { announce() {}, listen() {} };
