import { keyOfReference } from "@benchstock/domain/references.js";
import { useCallback, useMemo } from "react";
import { Chip, Row } from "../../components/Common";
import { loadTransactions } from "../../hooks/useLedger";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { referencesLike } from "../../queries/equipment";
import { dayOf } from "../../utils/days";

const FILTERS = {
  job: { icon: "clipboard", field: "jobRef" },
  equipment: { icon: "truck", field: "equipment" },
};
const MOST_OFFERED = 3;
const LONGEST_REFERENCE = 60;

/** What a filter could be set to for some typed text. The server knows those that are too old for the device. */
function useOffers(view, name, typed = "") {
  const isOffline = useIsOffline();
  const { exact, others } = useMemo(() => referencesLike(view, name, typed), [view, name, typed]);
  const asks = !exact && !isOffline && !!keyOfReference(typed) && typed.length <= LONGEST_REFERENCE;
  const { data } = useLoad(
    useCallback(
      async () => (asks ? loadTransactions({ [name]: typed, limit: 1, totals: false }) : undefined),
      [asks, name, typed],
    ),
  );
  const offer = (value) => ({ name, value });
  const found = exact ?? data?.transactions[0]?.[FILTERS[name].field];
  return { exact: found ? [offer(found)] : [], others: others.map(offer) };
}

/**
 * The filters for one job or one piece of equipment: those that are `chosen`, and those that the search `q` names.
 * With no search, the latest equipment is offered. `onPick` gets a filter that takes the search's place.
 */
export function ExactFilters({ view, q, chosen, onPick, onChange }) {
  const [jobs, equipment] = [useOffers(view, "job", q), useOffers(view, "equipment", q)];
  const exact = [...jobs.exact, ...equipment.exact];
  const others = q ? [...equipment.others, ...jobs.others] : chosen.job || chosen.item ? [] : equipment.others;
  const offers = (exact.length ? exact : others).filter(({ name }) => !chosen[name]).slice(0, MOST_OFFERED);
  const set = Object.keys(FILTERS).filter((name) => chosen[name]);
  if (!offers.length && !set.length) return null;
  const newYear = `${dayOf(new Date(view.now())).slice(0, 4)}-01-01`;
  const isThisYear = chosen.firstDay === newYear && !chosen.lastDay;
  return (
    <Row wrap gap="sm">
      {offers.map(({ name, value }) => (
        <Chip
          key={`${name} ${value}`}
          icon={FILTERS[name].icon}
          label={t(`parts.log.${name}`, { name: value })}
          onPress={() => onPick({ [name]: value })}
        />
      ))}
      {set.map((name) => (
        <Chip
          key={name}
          selected
          icon="x"
          label={t(`parts.log.only.${name}`, { name: chosen[name] })}
          onPress={() => onChange({ [name]: undefined })}
        />
      ))}
      {!!chosen.equipment && (
        <Chip
          label={t("parts.log.thisYear")}
          selected={isThisYear}
          onPress={() => onChange({ firstDay: isThisYear ? undefined : newYear, lastDay: undefined })}
        />
      )}
    </Row>
  );
}
