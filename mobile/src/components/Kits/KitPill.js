import { isSerialized } from "@benchstock/domain/items.js";
import { useSnapshot } from "../../hooks/useSnapshot";
import { piecesShortOf } from "../../queries/kits";
import { describeShort } from "../../utils/kits";
import { Pill } from "../Common";

export const ShortPill = ({ count }) => (
  <Pill tone={count ? "caution" : "good"} icon={count ? "alert-triangle" : "check"} label={describeShort(count)} />
);

function LivePill(kit) {
  const count = useSnapshot(({ view }) => piecesShortOf(view, kit));
  return count === null ? null : <ShortPill count={count} />;
}

/** "Complete" or "Short 3", of a `serial` or of all an `item`'s. Nothing for what is not a kit. */
export function KitPill({ item, serial }) {
  if (!serial && !isSerialized(item)) return null;
  return <LivePill itemId={serial?.itemId ?? item.id} serialId={serial?.id} />;
}
