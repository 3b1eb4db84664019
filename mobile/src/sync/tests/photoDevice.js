import { jpeg } from "../../../../backend/tests/support/images.js";
import { createSwitchboard } from "../../../../backend/tests/support/switchboard.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { memoryFolders, openPhotoQueue } from "../../../../simulation/photoQueue.js";
import { ignoreFailure } from "../../platform/ignoreFailure.js";
import { photosTransport } from "../../services/photos.js";

export const picture = await jpeg({ width: 400, height: 300 });

/**
 * A phone that has synced once, and takes photos of `item`. Uploads of the ids in `doomed` never get through.
 * `forward` stands between it and the server, and `address` is what it stores its work under.
 */
export async function openPhotoDevice({
  server,
  address = server,
  person,
  item,
  forward,
  values = new Map(),
  files = new Map(),
  ...overrides
}) {
  const line = createSwitchboard(forward);
  const scope = { server: address, userId: person.member.userId, orgId: person.member.orgId };
  const phone = openPhone({ server, scope, person, adapter: line.adapter, storage: memoryStorage(values) });
  const doomed = new Set();
  const transport = photosTransport(phone.client);
  function upload(photo, ...rest) {
    if (doomed.has(photo.id)) line.forceNext(500, { route: "/photos" });
    return transport.upload(photo, ...rest);
  }
  const queue = openPhotoQueue(phone, {
    openFolder: memoryFolders({ files }),
    transport: { ...transport, upload },
    ...overrides,
  });
  const sync = () => ignoreFailure(phone.syncOnce());
  const send = () => ignoreFailure(queue.withdrawOnce().then(queue.uploadOnce));
  await sync();
  await queue.refresh();
  return {
    ...{ line, phone, queue, values, files, doomed, sync, send },
    round: () => sync().then(send).then(sync),
    shown: () => queue.snapshot().map(({ state, reason }) => `${state}: ${reason}`),
    uploads: () => line.calls.filter((call) => call === "POST /photos").length,
    /** Confirms a photo, with a transaction or else for the item. Resolves to its id. */
    async take(transaction, bytes = picture) {
      const draft = await queue.addDraft(bytes);
      const parent = { itemId: item.id, transactionId: transaction?.clientId, replaces: transaction?.replaces };
      await queue.confirm([draft], parent, () => transaction && phone.submit(transaction));
      return draft.id;
    },
  };
}
