import { piecesShort } from "@benchstock/domain/kits/shortages.js";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { Pill, Row, Stack, Text } from "../Common";
import { CheckButtons } from "./CheckButtons";
import { ShortPill } from "./KitPill";

/** The kits under a count's row. Checking one also calls `onSeen(serial)`, since whoever opened it has seen it. */
export function KitsInCount({ view, serials, since, mayCount, onSeen }) {
  return serials.map((serial) => {
    const isChecked = serial.kitState?.check?.at >= since;
    return (
      <Stack key={serial.id} gap="xs" style={{ paddingVertical: space.sm, paddingHorizontal: space.md }}>
        <Row wrap gap="sm">
          <Text variant="small">{t("kits.contentsOf", serial)}</Text>
          <ShortPill count={piecesShort(serial)} />
          <Pill tone={isChecked ? "good" : "quiet"} label={t(isChecked ? "kits.checked" : "kits.toCheck")} />
        </Row>
        {mayCount && <CheckButtons view={view} serial={serial} onChecked={() => onSeen(serial)} />}
      </Stack>
    );
  });
}
