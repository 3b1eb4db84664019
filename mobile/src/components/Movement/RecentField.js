import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { Chip, Row, Stack, TextField, useBoundField } from "../Common";

const CHIPS_SHOWN = 4;

/** A text field whose recent values are one tap. Typing narrows them. */
export function RecentText({ recent, ...field }) {
  const isPicked = recent.slice(0, CHIPS_SHOWN).includes(field.value);
  const offered = (isPicked ? recent : rowsHolding(field.value, recent, (value) => value)).slice(0, CHIPS_SHOWN);
  return (
    <Stack gap="sm">
      <TextField autoCorrect={false} {...field} />
      {offered.length > 0 && (
        <Row wrap gap="sm">
          {offered.map((value) => (
            <Chip key={value} label={value} onPress={() => field.onChange(value)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

export const RecentField = ({ form, name, ...props }) => <RecentText {...useBoundField(form, name)} {...props} />;
