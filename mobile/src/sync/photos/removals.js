/**
 * A photo that a person removes after an upload has begun may be on the server, or still on its way there. Its record
 * stays as `removed`, hides the photo on this device, and has the server withdraw it.
 */

function versionOnServer(id, view) {
  const row = view.state.photo(id);
  return row && !row.deletedAt ? row.version : undefined;
}

/** A restore may have lost a withdrawal, so the server is told again when the cache is built anew or the photo appears. */
const isUntold = ({ id, removed }, view) =>
  !removed.toldIn ||
  (view.complete && removed.toldIn !== view.generation) ||
  ![undefined, removed.toldOf].includes(versionOnServer(id, view));

export const asRemoved = ({ id, takenAt, withdrawalKey, author }, at) => ({
  id,
  takenAt,
  withdrawalKey,
  author,
  removed: { at },
});

/** What the screens need of the removed photos: the ids to hide, and those of which the server is yet to be told. */
export function removalsAmong(records, view) {
  const removed = records.filter((record) => record.removed);
  const idsOf = (some) => some.map(({ id }) => id);
  return {
    hidden: idsOf(removed.filter(({ id }) => versionOnServer(id, view))),
    untold: idsOf(removed.filter((record) => isUntold(record, view) && !view.isAway(record.author))),
  };
}

/** Gives a function that tells the server of each removal, and rejects when it is time to back off. */
export function createWithdrawer({ engine, records, transport, write }) {
  const view = () => engine.snapshot().view;

  async function withdraw(record) {
    const [toldIn, toldOf] = [view().generation ?? "no cache", versionOnServer(record.id, view())];
    const told = { ...record, removed: { ...record.removed, toldIn, toldOf } };
    try {
      await transport.withdraw(record);
      await write(() => records.save([told]));
    } catch (error) {
      if (view().isAway(record.author)) return;
      if (error.code !== "forbidden") throw error;
      // The server has the photo without this key. It shows as uploaded again, and a lead can remove it.
      await write(() => records.remove([record.id]));
    }
    engine.wake();
  }

  return async function withdrawRemoved() {
    const { untold } = await write(() => removalsAmong(records.all(), view()));
    for (const id of untold) await withdraw(records.get(id));
  };
}
