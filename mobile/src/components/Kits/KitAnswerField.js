import { componentsShort } from "@benchstock/domain/kits/shortages.js";
import { useState } from "react";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { CHECK_LATER, componentsOfItem, isKitSerial, lackingBy } from "../../queries/kits";
import { Chips } from "../Common";
import { MarksDialog } from "./MarksDialog";

const NAMED = 3;

function describeLacking(lacking, key) {
  if (!lacking.length) return t("kits.complete");
  const names = lacking
    .slice(0, NAMED)
    .map(({ nomenclature, short }) => t("kits.amount", { nomenclature, quantity: short }));
  const more = lacking.length > NAMED ? [t("kits.andMore", { count: lacking.length - NAMED })] : [];
  return t(key, { names: [...names, ...more].join("; ") });
}

/** What is in a kit that comes back: the answer that `checksWith` takes. Nothing for a serial that is not a kit. */
export function KitAnswerField({ serialId, value, onChange, error }) {
  const view = useView();
  const [isMarking, setMarking] = useState(false);
  const serial = view.serial(serialId);
  if (!isKitSerial(view, serial)) return null;

  const components = componentsOfItem(view, serial.itemId);
  const marks = value?.serialId === serialId ? value.marks : undefined;
  const chosen = marks ? (Object.keys(marks).length ? "marked" : "asListed") : value === CHECK_LATER && CHECK_LATER;
  const lacking = marks
    ? components.map((each) => ({ ...each, short: lackingBy(marks, serial, each) })).filter(({ short }) => short)
    : componentsShort(view.state, serial);
  const answers = {
    asListed: () => onChange({ serialId, marks: {} }),
    marked: () => setMarking(true),
    [CHECK_LATER]: () => onChange(CHECK_LATER),
  };
  return (
    <>
      <Chips
        label={t("kits.check.question", { count: components.length })}
        hint={
          (marks || lacking.length > 0) &&
          describeLacking(lacking, chosen === "marked" ? "kits.check.lacks" : "kits.check.lacked")
        }
        error={error}
        options={Object.keys(answers).map((name) => ({ value: name, label: t(`kits.check.${name}`) }))}
        value={chosen}
        onChange={(name) => answers[name]()}
      />
      {isMarking && (
        <MarksDialog
          {...{ view, serial, marks }}
          confirmKey="kits.check.done"
          save={(marked) => onChange({ serialId, marks: marked })}
          onClose={() => setMarking(false)}
        />
      )}
    </>
  );
}
