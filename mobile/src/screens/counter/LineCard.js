import { useState } from "react";
import { View } from "react-native";
import {
  Button,
  Caption,
  Field,
  Fill,
  Icon,
  IconButton,
  Row,
  rowSurface,
  Stack,
  Text,
  Touchable,
} from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { size, space } from "../../styles/tokens";

function Frame({ title, error, isAsking, children }) {
  const styles = useStyles();
  return (
    <View role="listitem" aria-label={title} style={[styles.card, isAsking && styles.asking, !!error && styles.wrong]}>
      <Field error={error} style={!!error && styles.overError}>
        {children}
      </Field>
    </View>
  );
}

/** Opens whenever `need` is a new one, and stays open once that is met, so that a field is not lost while it is typed in. */
function useOpenFor(need) {
  const [isOpen, setOpen] = useState(!!need);
  const [known, setKnown] = useState(need);
  if (need !== known) {
    setKnown(need);
    if (need) setOpen(true);
  }
  return [isOpen, setOpen];
}

/**
 * A line as one row: its name, a `status` and the `amount`. A press opens its `facts` and its children.
 * An `error` opens it too, and so does `needsAnswer`.
 */
export function LineCard({ title, status, amount, facts, leading, error, needsAnswer, onRemove, children }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useOpenFor(error || needsAnswer);
  const isCramped = useIsCramped();
  const figure = !!amount && (
    <Text variant="label" tone="accent" style={!isCramped && styles.amount}>
      {amount}
    </Text>
  );
  return (
    <Frame {...{ title, error }}>
      <Row gap="xs">
        {leading}
        <Touchable aria-expanded={isOpen} style={styles.summary} onPress={() => setOpen(!isOpen)}>
          <Fill>
            <Text variant="label">{title}</Text>
            {isCramped && figure}
            {status}
          </Fill>
          {!isCramped && figure}
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
      </Row>
      {isOpen && (
        <Stack gap="xs" style={styles.opened}>
          <Stack gap="sm">{children}</Stack>
          <Row gap="sm">
            <Fill>{!!facts && <Caption>{facts}</Caption>}</Fill>
            <Button
              compact
              variant="dangerPlain"
              icon="x"
              label={t("counter.line.takeOff")}
              fullLabel={t("counter.line.remove", { name: title })}
              style={styles.remove}
              onPress={onRemove}
            />
          </Row>
        </Stack>
      )}
    </Frame>
  );
}

/** A question in the list, which is always open. */
export function QuestionCard({ title, facts, error, onRemove, children }) {
  const styles = useStyles();
  return (
    <Frame isAsking {...{ title, error }}>
      <Stack gap="sm" style={styles.question}>
        <Row gap="sm">
          <Fill>
            <Text variant="label">{title}</Text>
            {!!facts && <Caption>{facts}</Caption>}
          </Fill>
          <IconButton plain icon="x" label={t("counter.line.remove", { name: title })} onPress={onRemove} />
        </Row>
        {children}
      </Stack>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...rowSurface(colors),
    paddingHorizontal: space.md,
  },
  asking: { borderColor: colors.caution },
  wrong: { borderColor: colors.bad },
  overError: { paddingBottom: space.sm },
  summary: {
    flex: 1,
    minHeight: size.square + space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xs,
  },
  amount: { maxWidth: "40%", textAlign: "right" },
  opened: { paddingVertical: space.xs },
  remove: { paddingHorizontal: 0 },
  question: { paddingTop: space.xs, paddingBottom: space.md },
}));
