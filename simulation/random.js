import { hash } from "node:crypto";

/** Every choice in a run comes from here, so a seed replays it. */
export function createRandom(seed) {
  let draws = 0;
  const fraction = () => hash("sha1", `${seed} ${draws++}`, "buffer").readUInt32BE() / 2 ** 32;
  const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  return {
    between,
    fraction,
    chance: (probability) => fraction() < probability,
    pick: (list) => (list.length ? list[between(0, list.length - 1)] : undefined),
    /** Takes `[weight, choice]` pairs. */
    weighted(choices) {
      let left = fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
