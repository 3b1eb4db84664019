import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { memo, useCallback, useState } from "react";
import { useComponentPhotos } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { componentsOfItem, lackingBy, textOfComponent } from "../../queries/kits";
import { size } from "../../styles/tokens";
import { factsOfComponent } from "../../utils/kits";
import { Icon, IconButton, ListRow, Row, SearchField, SmallButton, Text } from "../Common";
import { Thumbnail } from "../Photos/Thumbnail";

const SHOWN_AT_A_TIME = 150;

const MarkRow = memo(function MarkRow({ component, lacking, photoId, onMark }) {
  const { id, nomenclature: name, quantity } = component;
  const step = (icon, key, to, disabled) => (
    <IconButton icon={icon} label={t(key, { name })} disabled={disabled} onPress={() => onMark(id, to)} />
  );
  const steps = lacking > 0 && quantity > 1 && (
    <Row gap="xs">
      {step("minus", "kits.marks.fewer", lacking - 1)}
      {step("plus", "kits.marks.more", lacking + 1, lacking >= quantity)}
    </Row>
  );
  return (
    <ListRow
      variant="bare"
      role="checkbox"
      aria-checked={lacking > 0}
      label={t("kits.marks.missingNamed", { name })}
      title={name}
      subtitle={factsOfComponent(component)}
      leading={<Icon name={lacking ? "x-square" : "square"} tone={lacking ? "bad" : "accent"} />}
      trailing={!!photoId && <Thumbnail photo={{ id: photoId }} side={size.touch} />}
      chevron={false}
      action={steps}
      onPress={() => onMark(id, lacking ? 0 : 1)}
    >
      {lacking > 0 && (
        <Text variant="label" tone="bad">
          {t("kits.marks.missing", { count: lacking })}
        </Text>
      )}
    </ListRow>
  );
});

/** A kit's list, on which a tap marks a component as missing or as back. `onChange` takes a function of the marks. */
export function ComponentMarks({ view, serial, marks, onChange }) {
  const [query, setQuery] = useState("");
  const [limit, setLimit] = useState(SHOWN_AT_A_TIME);
  const components = componentsOfItem(view, serial.itemId);
  const photos = useComponentPhotos(serial.itemId);
  const onMark = useCallback((id, lacking) => onChange((before) => ({ ...before, [id]: lacking })), [onChange]);
  // Chosen once, so that no row moves under a finger.
  const [firstIds] = useState(() => components.filter((each) => lackingBy(marks, serial, each)).map(({ id }) => id));
  const found = rowsHolding(query, components, textOfComponent);
  const isFirst = ({ id }) => firstIds.includes(id);
  const rows = [...found.filter(isFirst), ...found.filter((component) => !isFirst(component))];
  return (
    <>
      <Text tone="quiet">{t("kits.marks.hint")}</Text>
      <SearchField label={t("kits.search")} value={query} onChange={setQuery} />
      {rows.slice(0, limit).map((component) => (
        <MarkRow
          key={component.id}
          component={component}
          lacking={lackingBy(marks, serial, component)}
          photoId={photos.get(component.id)?.id}
          onMark={onMark}
        />
      ))}
      {!rows.length && <Text tone="quiet">{t("kits.noMatch")}</Text>}
      {rows.length > limit && (
        <SmallButton
          label={t("kits.marks.showMore", { count: Math.min(SHOWN_AT_A_TIME, rows.length - limit) })}
          onPress={() => setLimit(limit + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
