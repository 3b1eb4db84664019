import { comparable } from "@benchstock/domain/text.js";
import { Chip, Row, Stack, TextField, useBoundField } from "../Common";

const CHIPS_SHOWN = 4;

/** A text field whose recent values are one tap. Typing narrows them. */
export function RecentField({ form, name, recent, ...props }) {
  const bound = useBoundField(form, name);
  const typed = comparable(bound.value);
  const isPicked = recent.slice(0, CHIPS_SHOWN).includes(bound.value);
  const offered = recent.filter((value) => isPicked || comparable(value).includes(typed)).slice(0, CHIPS_SHOWN);
  return (
    <Stack gap="sm">
      <TextField autoCorrect={false} {...bound} {...props} />
      {offered.length > 0 && (
        <Row wrap gap="sm">
          {offered.map((value) => (
            <Chip key={value} label={value} onPress={() => bound.onChange(value)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}
