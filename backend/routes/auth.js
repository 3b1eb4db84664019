import { Router } from "express";
import * as auth from "../controllers/auth.js";
import { limitedByAddress, limitedBySource } from "../middleware/addressLimit.js";
import { json } from "../middleware/body.js";
import { anySession, signedIn, verified } from "../middleware/guards.js";

export default Router()
  .post("/auth/signup", limitedByAddress, json, auth.signUp)
  .post("/auth/signin", json, limitedBySource, auth.signIn)
  .post("/auth/verify", limitedByAddress, json, auth.verify)
  .post("/auth/password/forgot", limitedByAddress, json, auth.sendReset)
  .post("/auth/password/reset", limitedByAddress, json, auth.reset)
  .post("/auth/link/check", limitedByAddress, json, auth.checkLink)
  .post("/auth/password/change", signedIn, json, auth.changePassword)
  .patch("/auth/profile", signedIn, json, auth.changeProfile)
  .get("/auth/status", signedIn, auth.status)
  .post("/auth/verify/resend", signedIn, auth.resend)
  .post("/auth/signout", anySession, auth.signOut)
  .post("/auth/org", verified, json, auth.enterOrganization);
