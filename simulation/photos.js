/**
 * Where photos join a run. `world` has `random`, `clock`, `server`, `devices` and `count(name)`.
 * A device has `phone` (engine, `client`, `storage`, `view()`), `life.isOver` and `attempt(work)`.
 */
export const joinPhotos = (_world) => ({
  /** The app has started on a device, at first or after a crash. */
  async opened(_device) {},
  /** A form is confirmed; `submit` saves its change. */
  confirm: (_device, _change, submit) => submit(),
  /** A device has had a round with the server. */
  async sync(_device) {},
  /** Whether everything has drained, once the faults have stopped. */
  isSettled: () => true,
  async check() {},
});
