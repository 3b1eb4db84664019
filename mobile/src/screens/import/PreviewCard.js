import { useState } from "react";
import { Card, Chips, Fill, IconButton, Row, Text } from "../../components/Common";
import { t } from "../../i18n";
import { PreviewRow } from "./PreviewRow";
import { Totals } from "./Totals";

const LISTS = ["possiblySame", "changed", "preview", "same"];
const PAGE_LENGTH = 10;

function Pager({ from, total, onTurn }) {
  const to = Math.min(from + PAGE_LENGTH, total);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t("import.preview.previous")}
        disabled={from === 0}
        onPress={() => onTurn(from - PAGE_LENGTH)}
      />
      <Fill>
        <Text center aria-live="polite">
          {t("import.preview.page", { from: from + 1, to, total })}
        </Text>
      </Fill>
      <IconButton
        icon="chevron-right"
        label={t("import.preview.next")}
        disabled={to === total}
        onPress={() => onTurn(to)}
      />
    </Row>
  );
}

/** Every item of the file, a page at a time, by what would happen to it. */
export function PreviewCard({ answer, sectionNameOf, ...choosing }) {
  const [place, setPlace] = useState({});
  const names = LISTS.filter((name) => answer[name].length > 0);
  const name = names.includes(place.name) ? place.name : names[0];
  const list = answer[name] ?? [];
  const from = name === place.name && place.from < list.length ? place.from : 0;
  return (
    <Card title={t("import.preview.title")}>
      <Totals answer={answer} />
      {name ? (
        <Chips
          hideLabel
          label={t("import.preview.show")}
          options={names.map((value) => ({
            value,
            label: t(`import.preview.lists.${value}`, { count: answer[value].length }),
          }))}
          value={name}
          onChange={(chosen) => setPlace({ name: chosen, from: 0 })}
        />
      ) : (
        <Text tone="quiet">{t("import.preview.nothing")}</Text>
      )}
      {list.length > PAGE_LENGTH && (
        <Pager from={from} total={list.length} onTurn={(next) => setPlace({ name, from: next })} />
      )}
      {list.slice(from, from + PAGE_LENGTH).map((item) => (
        <PreviewRow key={item.row} item={item} sectionName={sectionNameOf(item.sectionId)} {...choosing} />
      ))}
    </Card>
  );
}
