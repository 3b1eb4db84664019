export const asksForServer = false;
export const defaultServer = window.location.origin;
