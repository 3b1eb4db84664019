import { firstTimeUrl } from "#domain/firstTime.js";

/** What a new device needs to know. `fingerprint` and `thumbprint` are null unless the server has an authority of its own. */
export const describeSetup = ({ settings, authority }) => ({
  address: settings.publicUrl,
  firstTimeUrl: firstTimeUrl(settings.publicUrl, { hasOwnAuthority: !!authority }),
  fingerprint: authority?.fingerprint ?? null,
  thumbprint: authority?.thumbprint ?? null,
});
