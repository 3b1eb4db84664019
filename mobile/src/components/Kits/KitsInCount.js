import { piecesShort } from "@benchstock/domain/kits/shortages.js";
import { useTranslation } from "react-i18next";
import { useView } from "../../hooks/useSnapshot";
import { Pill, Row, Stack, Text } from "../Common";
import { CheckButtons } from "./CheckButtons";
import { ShortPill } from "./KitPill";

/** The kits of a count's row. Checking one also calls `onSeen(serial)`, since whoever opened it has seen it. */
export function KitsInCount({ serials, since, mayCount, onSeen }) {
  const { t } = useTranslation();
  const view = useView();
  return serials.map(({ id }) => {
    const serial = view.serial(id);
    const isChecked = serial.kitState?.check?.at >= since;
    return (
      <Stack key={id} gap="xs" style={{ paddingTop: 6 }}>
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
