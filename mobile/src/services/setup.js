export const checkHealth = (client, options) => client.get("/health", options);
export const fetchSetup = (client) => client.get("/setup");
