import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field, Fill, IconButton, Row, Stack, Text } from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { radius, space } from "../../styles/tokens";

/** The frame of a line, or of a question: its name, a way to take it off the list, and what is wrong with it. */
export function LineCard({ title, facts, status, leading, error, isAsking, onRemove, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="listitem" aria-label={title} style={[styles.card, isAsking && styles.asking, !!error && styles.wrong]}>
      <Field error={error}>
        <Stack gap="sm">
          <Row gap="sm">
            {leading}
            <Fill>
              <Text variant="label">{title}</Text>
              {!!facts && (
                <Text variant="small" tone="quiet">
                  {facts}
                </Text>
              )}
              {status}
            </Fill>
            <IconButton plain icon="x" label={t("counter.line.remove", { name: title })} onPress={onRemove} />
          </Row>
          {children}
        </Stack>
      </Field>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  asking: { borderColor: colors.caution },
  wrong: { borderColor: colors.bad },
}));
