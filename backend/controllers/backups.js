import { answering } from "./answering.js";

export const status = answering(200, async ({ services, member }) => {
  const behindSince = await services.copier.behindSince(member.orgId);
  const secondsBehind = behindSince ? Math.max(0, Math.floor((Date.now() - behindSince) / 1000)) : 0;
  return { ...(await services.backups.status()), secondsBehind };
});
