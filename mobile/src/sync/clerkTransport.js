import { changesTransport } from "../services/changes.js";
import { ApiError } from "../services/client.js";
import { photosTransport } from "../services/photos.js";

const endsSession = ({ status, code }) => status === 401 || ["not_a_member", "unverified"].includes(code);
const signedOut = () => new ApiError({ status: 401, code: "signed_out", message: "A clerk must sign in again." });

/**
 * A shared device's way to the server. A change or a photo goes under its own author's token and no other. What is
 * the same for all goes under the token of any clerk who still has one.
 *
 * - `clerks()` gives `{userId, token}` for each, with no token once their session has ended.
 * - `clientOf(token)` gives a client, and `dropToken(token)` takes a token out of `clerks()` at once.
 */
export function createClerkTransport({ clerks, clientOf, dropToken }) {
  const tokenOf = (author) => clerks().find(({ userId }) => userId === author?.userId)?.token;
  const signedIn = () => clerks().filter(({ token }) => token);

  async function withToken(token, call) {
    if (!token) throw signedOut();
    try {
      return await call(clientOf(token));
    } catch (error) {
      if (endsSession(error)) await dropToken(token);
      throw error;
    }
  }

  async function asAnyone(call) {
    for (const { token } of signedIn()) {
      try {
        return await withToken(token, call);
      } catch (error) {
        if (!endsSession(error)) throw error;
      }
    }
    throw signedOut();
  }

  const forAll =
    (transportOf, name) =>
    (...request) =>
      asAnyone((client) => transportOf(client)[name](...request));

  /** A pull says who is still signed in. It can speak only for the tokens that the device had before it asked. */
  const pulling =
    (name) =>
    async (...request) => {
      const before = signedIn();
      const page = await forAll(changesTransport, name)(...request);
      const stillHere = page.organization.clerks.map(({ userId }) => userId);
      for (const { userId, token } of before) if (!stillHere.includes(userId)) await dropToken(token);
      return page;
    };

  const asItsAuthor =
    (name) =>
    (photo, ...request) =>
      withToken(tokenOf(photo.author), (client) => photosTransport(client)[name](photo, ...request));

  return {
    isAway: (author) => !tokenOf(author),
    changes: {
      push: (body, sender) => withToken(tokenOf(sender), (client) => changesTransport(client).push(body)),
      pull: pulling("pull"),
      pullWhenChanged: pulling("pullWhenChanged"),
      readJournal: forAll(changesTransport, "readJournal"),
      handIn: forAll(changesTransport, "handIn"),
    },
    photos: {
      upload: asItsAuthor("upload"),
      withdraw: asItsAuthor("withdraw"),
      download: forAll(photosTransport, "download"),
    },
  };
}
