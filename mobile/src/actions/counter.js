import { confirmByTouch, tickByTouch, warnByTouch } from "../platform/haptics";
import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { withoutSaved } from "../queries/counter/list";
import { isForCounter, withScan } from "../queries/counter/scans";
import { hideConfirmation, showConfirmation } from "../stores/confirmation";
import { counterStoreOf } from "../stores/counter";
import { currentEngine, ownScopeOf } from "../stores/engines";
import { submitChanges } from "./queue";
import { noteInput } from "./sharedDevice";

/** What the Counter does to its list for a mode. */
export function openCounter(mode) {
  const engine = currentEngine();
  const store = counterStoreOf(ownScopeOf(engine.scope.orgId));
  const view = () => engine.snapshot().view;
  const list = () => store.getState()[mode];
  // What is scanned while the list is read or saved waits, in order, and joins the list that follows.
  let waiting = null;

  function holdFor(work) {
    const done = Promise.allSettled([waiting, work]).then(() => waiting === done && (waiting = null));
    waiting = done;
  }

  function apply(change) {
    const changed = change(list(), { view: view(), newId });
    // The list stays on screen if the disk is full, and Confirm says so.
    if (changed !== list()) ignoreFailure(store.setState({ [mode]: changed }));
  }

  /** `change(list, {view, newId})` gives the new list. */
  const update = (change) => (waiting ? holdFor(waiting.then(() => apply(change))) : apply(change));

  /** An update that brings in a thing or a person. */
  const take = (change) =>
    update((before, context) => {
      const after = change(before, context);
      hideConfirmation();
      (after.misses === before.misses ? tickByTouch : warnByTouch)();
      return { ...after, takes: before.takes + 1 };
    });

  const dropSaved = (before) => withoutSaved(view(), before);

  async function save(changes) {
    await submitChanges(changes);
    apply(dropSaved);
    confirmByTouch();
    showConfirmation(changes.map(({ clientId }) => clientId));
  }

  if (!store.persist.hasHydrated()) holdFor(store.loading);

  return {
    ...{ mode, store, view, list, update, take },
    set: (fields) => update((before) => ({ ...before, ...fields })),
    scan(payload) {
      // A handheld scanner does not touch the screen.
      noteInput();
      take((before, context) => withScan(context, before, payload));
    },
    isWanted: (payload) => isForCounter(view(), payload),
    dropSaved: () => update(dropSaved),
    confirm(changes) {
      const saving = save(changes);
      holdFor(saving);
      return saving;
    },
  };
}
