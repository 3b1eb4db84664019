import { use } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CoveredContext } from "../../context/shell";
import { themedStyles } from "../../context/theme";
import { useAction } from "../../hooks/useAction";
import { useIsNarrow, useIsSideways } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { size, space } from "../../styles/tokens";
import { Button, IconButton } from "./Button";
import { cardSurface } from "./Card";
import { FormArea, FormScroll } from "./FormScroll";
import { Fill, Row, Stack } from "./Layout";
import { ErrorNotice } from "./Notice";
import { Text } from "./Text";

// An iPhone would otherwise turn the screen upright for each dialog.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

// A title does not scroll, so a longer one is set smaller, to leave the body its room.
const SHORT_TITLE = 16;

/**
 * A centered card over the dimmed page. Its body scrolls, and `footer` stays in view under it. On a phone on its side
 * the card is wider, and a footer that `isFooterTall` stands beside the body.
 */
export function Dialog({ visible = true, title, onClose, footer, isFooterTall, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isNarrow, isSideways] = [useIsNarrow(), useIsSideways()];
  // A dialog is drawn outside its screen, and the browser's Forward can cover that screen while it is open.
  if (!visible || use(CoveredContext)) return null;
  const isFooterBeside = isFooterTall && isSideways;
  const [usualTitle, narrowTitle] = title?.length > SHORT_TITLE ? ["heading", "label"] : ["title", "heading"];
  const margin = isNarrow || isSideways ? space.sm : space.gutter;
  const clearOfBars = { marginTop: insets.top + margin, marginBottom: insets.bottom + margin };
  const clearOfSides = { paddingLeft: insets.left + margin, paddingRight: insets.right + margin };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, clearOfSides]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.card, isSideways && styles.sidewaysCard, clearOfBars]}>
          <Row style={styles.inset}>
            <Fill>
              <Text variant={isNarrow ? narrowTitle : usualTitle} role="heading">
                {title}
              </Text>
            </Fill>
            <IconButton icon="x" label={t("common.close")} onPress={onClose} />
          </Row>
          <FormArea>
            <View style={[styles.parts, isFooterBeside && styles.sideBySide]}>
              <FormScroll style={isFooterBeside && styles.half} contentContainerStyle={[styles.inset, styles.body]}>
                {children}
              </FormScroll>
              {!!footer && (
                <Stack gap="sm" style={[styles.inset, isFooterBeside && styles.half]}>
                  {footer}
                </Stack>
              )}
            </View>
          </FormArea>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The two buttons that answer a question: one under the other or, on a phone on its side, in a row. */
export function Answers({ confirmLabel, cancelLabel, danger, onConfirm, onCancel }) {
  const styles = useStyles();
  const isSideways = useIsSideways();
  const style = isSideways && styles.half;
  return (
    <Stack gap="sm" style={isSideways && styles.answersInRow}>
      <Button variant={danger ? "danger" : "primary"} label={confirmLabel} style={style} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} style={style} onPress={onCancel} />
    </Stack>
  );
}

function Confirmation({ title, message, confirmLabel, cancelLabel, danger, onConfirm, onCancel, children }) {
  const confirm = useAction(onConfirm);
  const footer = (
    <>
      <ErrorNotice error={confirm.error} onRetry={confirm.retry} />
      <Answers
        {...{ confirmLabel, danger, onCancel }}
        cancelLabel={cancelLabel ?? t("common.cancel")}
        onConfirm={confirm.run}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} footer={footer}>
      {!!message && <Text>{message}</Text>}
      {children}
    </Dialog>
  );
}

/** Asks before an action. `onConfirm` may be async and closes the dialog itself; what it throws is shown inside. */
export const ConfirmDialog = ({ visible = true, ...props }) => (visible ? <Confirmation {...props} /> : null);

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: colors.scrim },
  card: {
    ...cardSurface(colors),
    width: "100%",
    maxWidth: size.dialog,
    flexShrink: 1,
    alignSelf: "center",
    paddingVertical: space.gutter,
    gap: space.md,
  },
  sidewaysCard: { maxWidth: size.page, paddingVertical: space.md, gap: space.sm },
  parts: { flexShrink: 1, gap: space.md },
  sideBySide: { flexDirection: "row", gap: 0 },
  answersInRow: { flexDirection: "row-reverse" },
  half: { flex: 1 },
  inset: { paddingHorizontal: space.gutter },
  body: { gap: space.sm, paddingVertical: 2 },
}));
