import { t } from "../../i18n";
import { describeWayBack } from "../../utils/loans";
import { Field, Stack, useBoundField } from "../Common";
import { PickRow } from "../Movement/PickRow";

export const BACK_NOW = "now";

/** Asks whether a loan's tool is on the shelf already, in one of some `ways`. The form's `wayBack` is the answer. */
export function AlreadyBackField({ form, ways }) {
  const { value, onChange, error } = useBoundField(form, "wayBack");
  if (!ways.length) return null;
  const row = (id, title) => <PickRow key={id} title={title} isPicked={value === id} onPress={() => onChange(id)} />;
  return (
    <Field label={t("loans.alreadyBack.question")} error={error}>
      <Stack gap="sm">
        {ways.map((way) => row(way.id, describeWayBack(way)))}
        {row(BACK_NOW, t("loans.alreadyBack.now"))}
      </Stack>
    </Field>
  );
}
