export const asksForServer = true;
export const defaultServer = process.env.EXPO_PUBLIC_API_URL ?? "";
