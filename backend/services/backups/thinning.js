const HOUR = 3600 * 1000;
const LATEST_KEPT = 3;
const BEFORE_UPGRADE_KEPT = 2;

// Only periods that have a backup count, so neither a quiet month nor a clock that jumps ahead ages any out.
const PERIODS_KEPT = [
  { length: HOUR, count: 24 },
  { length: 24 * HOUR, count: 14 },
  { length: 7 * 24 * HOUR, count: 8 },
  { length: 30 * 24 * HOUR, count: 12 },
];

function newestOfEach(backups, { length, count }) {
  const periods = new Map();
  for (const backup of backups) {
    const period = Math.floor(backup.madeAt / length);
    if (!periods.has(period)) periods.set(period, backup);
  }
  return [...periods.values()].slice(0, count);
}

/** Of backups listed newest first, those that stay however little room there is. */
const indispensable = (backups) => [backups[0], backups.find(({ problem }) => !problem)];

/** Of backups listed newest first, those that their age no longer justifies. */
export function outdated(backups) {
  const kept = new Set([
    ...indispensable(backups),
    ...backups.slice(0, LATEST_KEPT),
    ...backups.filter(({ beforeUpgrade }) => beforeUpgrade).slice(0, BEFORE_UPGRADE_KEPT),
    ...PERIODS_KEPT.flatMap((period) => newestOfEach(backups, period)),
  ]);
  return backups.filter((backup) => !kept.has(backup));
}

/**
 * The oldest backups that must go to free so many bytes. None if that cannot be done: something else has then filled
 * the disk, and giving up the history would not help.
 */
export function toFree(backups, bytes, sizeOf) {
  const needed = indispensable(backups);
  const chosen = [];
  let freed = 0;
  for (const backup of backups.filter((one) => !needed.includes(one)).reverse()) {
    if (freed >= bytes) break;
    chosen.push(backup);
    freed += sizeOf(backup);
  }
  return freed >= bytes ? chosen : [];
}
