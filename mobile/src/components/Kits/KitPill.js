import { useSnapshot } from "../../hooks/useSnapshot";
import { piecesShortOf } from "../../queries/kits";
import { describeShort } from "../../utils/kits";
import { Pill } from "../Common";

export const ShortPill = ({ count }) => (
  <Pill tone={count ? "caution" : "good"} icon={count ? "alert-triangle" : "check"} label={describeShort(count)} />
);

/** "Complete" or "Short 3", of one serial or of all an item's. Nothing for what is not a kit. */
export function KitPill({ itemId, serialId }) {
  const count = useSnapshot(({ view }) => piecesShortOf(view, { itemId, serialId }));
  return count === null ? null : <ShortPill count={count} />;
}
