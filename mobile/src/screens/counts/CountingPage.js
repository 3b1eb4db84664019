import { differs, idOfCountLine } from "@benchstock/domain/counts/lines.js";
import { isShiftCheck } from "@benchstock/domain/counts/scope.js";
import { isKit } from "@benchstock/domain/kits/list.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { recordLine, recordRestPresent, recordSerial } from "../../actions/counts";
import {
  Banner,
  Button,
  EmptyState,
  ErrorNotice,
  Fill,
  ListPage,
  Notice,
  ProgressBar,
  Row,
  SmallButton,
  Text,
} from "../../components/Common";
import { KitsInCount } from "../../components/Kits/KitsInCount";
import { t } from "../../i18n";
import { confirmByTouch } from "../../platform/haptics";
import { lineOfItem, restToCount, shelvedSerials } from "../../queries/counts";
import { nameOfCount } from "../../utils/counts";
import { BinHeading, CountRow } from "./CountRow";
import { NumberDialog } from "./NumberDialog";
import { placeOfScan } from "./placeOfScan";
import { ScanBar } from "./ScanBar";
import { useCountRows } from "./useCountRows";

// Side by side on a phone that lies on its side, where the rows need the height.
const FOOTER_PART = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };

const typeOfRow = ({ itemIds }) => (itemIds ? "bin" : "item");

/** Gives `save(saving)`, which never holds up the next tap, and the `error` of the last save. */
function useSaving() {
  const [error, setError] = useState(null);
  const save = useCallback((saving) => {
    saving.then(() => {
      setError(null);
      confirmByTouch();
    }, setError);
  }, []);
  return { save, error };
}

export function CountingPage({ view, count }) {
  const { navigate } = useNavigation();
  const list = useRef(null);
  const [scanned, setScanned] = useState({});
  const [asked, ask] = useState(null);
  const { save, error } = useSaving();
  const { id: countId, isBlind } = count;
  const mayCount = can(view.actor, "count", count.sectionId);
  const { rows, items, uncounted, next } = useCountRows(view, count);
  const goesByBin = isShiftCheck(count) && !isBlind;
  const nextId = rows[next]?.id;
  const progress = t("counts.progress", { done: items.length - uncounted.length, total: items.length });
  const onLine = useCallback((line) => save(recordLine(countId, line)), [save, countId]);
  const onSerial = useCallback((serial, isSeen) => save(recordSerial(countId, serial, isSeen)), [save, countId]);

  const jumpTo = (index) => list.current.scrollToIndex({ index, animated: false });

  function onScan(text) {
    const place = placeOfScan(view, rows, text);
    setScanned(place);
    if (place.row) jumpTo(rows.indexOf(place.row));
    if (place.serial) onSerial(place.serial, true);
  }

  function renderBin({ location, itemIds }) {
    const left = goesByBin && mayCount && itemIds.filter((id) => restToCount(view, countId, id));
    const allPresent = () => save(recordRestPresent(countId, itemIds));
    const isBegun = itemIds.some((id) => view.state.countLine(idOfCountLine(countId, id)));
    return (
      <BinHeading
        {...{ location, isBegun }}
        left={left && left.length}
        isNext={itemIds.includes(nextId)}
        onAllPresent={allPresent}
      />
    );
  }

  function renderItem({ item: row }) {
    if (row.itemIds) return renderBin(row);
    const [item, line] = [view.item(row.id), lineOfItem(view, countId, row.id)];
    if (!item) return null;
    const serials = shelvedSerials(view, item);
    return (
      <>
        <CountRow
          {...{ item, isBlind, mayCount, onLine, onSerial }}
          {...(line && {
            counted: line.counted,
            difference: differs(line) ? line.difference : null,
            seen: line.serials,
          })}
          serials={serials}
          isScanned={scanned.row?.id === row.id}
          isNext={!goesByBin && row.id === nextId}
          onAsk={ask}
        />
        {isKit(view.state, item) && (
          <KitsInCount
            {...{ view, serials, mayCount }}
            since={count.startedAt}
            onSeen={(serial) => onSerial(serial, true)}
          />
        )}
      </>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {!!scanned.problem && <Notice tone="caution" message={scanned.problem} />}
      <Row wrap gap="sm">
        <Row style={FOOTER_PART}>
          <Fill style={{ gap: 4 }}>
            <Text variant="label">{progress}</Text>
            <ProgressBar label={progress} value={1 - uncounted.length / items.length} />
          </Fill>
          {mayCount && (
            <Button
              compact
              variant={nextId ? "secondary" : "primary"}
              icon="flag"
              label={t("counts.finish")}
              onPress={() => navigate("FinishCount", { countId })}
            />
          )}
        </Row>
        {mayCount && <ScanBar view={view} onScan={onScan} style={FOOTER_PART} />}
      </Row>
      {asked && <NumberDialog {...{ view, count }} item={view.item(asked.id)} onClose={() => ask(null)} />}
    </>
  );
  const canResume = uncounted.length > 0 && uncounted.length < items.length;
  return (
    <ListPage
      ref={list}
      title={nameOfCount(count)}
      data={rows}
      getItemType={typeOfRow}
      renderItem={renderItem}
      empty={<EmptyState icon="search" message={t("counts.nothingInScope")} />}
      footer={footer}
    >
      <Banner
        slim
        title={count.sectionName}
        subtitle={count.startedByName}
        aside={<SmallButton label={t("counts.nextUncounted")} disabled={!canResume} onPress={() => jumpTo(next)} />}
      />
      {!mayCount && <Notice icon="lock" message={t("counts.readOnly")} />}
    </ListPage>
  );
}
