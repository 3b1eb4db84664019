import { daySchema } from "@benchstock/domain/dueDates.js";
import { useEffect, useRef, useState } from "react";
import * as v from "valibot";
import { useColors } from "../../context/theme";
import { t } from "../../i18n";
import { fonts, space } from "../../styles/tokens";
import { Field, inputStyles } from "./Field";

const EDITING_KEY = /^(\d|Arrow(Up|Down)|Backspace|Delete)$/;
const YEAR_BEGUN = /^0/;

const isDay = (text) => v.is(daySchema, text);

/**
 * Picks a day, such as `2026-07-02`, with the browser's date input. That reports each key as if it were a choice, and
 * 30 February as if it were empty. So `onChange` gets a typed day only when its year is finished, at Enter, or when the
 * field is left. Text that is no real day shows a message, and calls `onUnreadable` instead.
 */
export function DayField({ label, value = "", error, onChange, onUnreadable, style }) {
  const colors = useColors();
  const box = useRef(null);
  const typing = useRef({ isKeyDown: false, text: value });
  const [isUnreadable, setUnreadable] = useState(false);
  const [lastValue, setLastValue] = useState(value);
  const isGiven = !value || isDay(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (isGiven) setUnreadable(false);
  }

  useEffect(() => {
    if (!isGiven) return;
    // Setting the same day again would move the cursor.
    if (!value || box.current.value !== value) box.current.value = value;
    typing.current.text = value;
  }, [value, isGiven]);

  function finish() {
    typing.current.isKeyDown = false;
    const { value: text, validity } = box.current;
    const isReadable = text ? isDay(text) : !validity.badInput;
    setUnreadable(!isReadable);
    if (!isReadable) onUnreadable?.();
    else if (text !== value) onChange(text || undefined);
  }

  function onInput({ target: { value: text } }) {
    const { isKeyDown, text: before } = typing.current;
    typing.current.text = text;
    if (!isKeyDown || (YEAR_BEGUN.test(before) && isDay(text))) finish();
  }

  function onKeyDown({ key }) {
    if (key === "Enter") finish();
    typing.current.isKeyDown = EDITING_KEY.test(key);
  }

  const problem = isUnreadable ? t("common.notADay") : error;
  const { input, compact, invalid } = inputStyles(colors);
  const text = { color: colors.text, colorScheme: colors.scheme, fontFamily: fonts.body, fontSize: 16 };
  const frame = { boxSizing: "border-box", width: "100%", borderStyle: "solid", paddingInline: space.sm };
  return (
    <Field label={label} error={problem} style={style}>
      <input
        ref={box}
        type="date"
        max="9998-12-31"
        aria-label={label}
        aria-invalid={!!problem}
        onInput={onInput}
        onKeyDown={onKeyDown}
        onKeyUp={() => (typing.current.isKeyDown = false)}
        onBlur={finish}
        style={{ ...input, ...compact, ...text, ...frame, outlineColor: colors.accent, ...(problem && invalid) }}
      />
    </Field>
  );
}
