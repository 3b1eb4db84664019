export const signUp = (client, body) => client.post("/auth/signup", body);
export const signIn = (client, body) => client.post("/auth/signin", body);
export const signOut = (client) => client.post("/auth/signout");
export const fetchStatus = (client) => client.get("/auth/status");
export const verifyEmail = (client, token) => client.post("/auth/verify", { token });
export const resendVerification = (client) => client.post("/auth/verify/resend");
export const requestPasswordReset = (client, email) => client.post("/auth/password/forgot", { email });
export const resetPassword = (client, body) => client.post("/auth/password/reset", body);
export const fetchOrganizationToken = (client, orgId) => client.post("/auth/org", { orgId });
