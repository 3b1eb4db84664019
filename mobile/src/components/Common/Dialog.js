import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/theme";
import { useAction } from "../../hooks/useAction";
import { size, space } from "../../styles/tokens";
import { Button, IconButton } from "./Button";
import { cardSurface } from "./Card";
import { FormArea, FormScroll } from "./FormScroll";
import { Fill, Row, Stack } from "./Layout";
import { ErrorNotice } from "./Notice";
import { Text } from "./Text";

// An iPhone would otherwise turn the screen upright for each dialog.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/** A centered card over the dimmed page. Its body scrolls; `footer` stays in view, under it or beside it. */
export function Dialog({ visible = true, title, onClose, footer, isFooterBeside, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const clearOfBars = { marginTop: insets.top + space.gutter, marginBottom: insets.bottom + space.gutter };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.card, isFooterBeside && styles.wideCard, clearOfBars]}>
          <Row style={styles.inset}>
            <Fill>
              <Text variant="title">{title}</Text>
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

function Confirmation({ title, message, confirmLabel, cancelLabel, danger, onConfirm, onCancel, children }) {
  const { t } = useTranslation();
  const confirm = useAction(onConfirm);
  const footer = (
    <>
      <ErrorNotice error={confirm.error} onRetry={confirm.retry} />
      <Button variant={danger ? "danger" : "primary"} label={confirmLabel} onPress={confirm.run} />
      <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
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
  scrim: { flex: 1, justifyContent: "center", paddingHorizontal: space.gutter, backgroundColor: colors.scrim },
  card: {
    ...cardSurface(colors),
    width: "100%",
    maxWidth: size.dialog,
    flexShrink: 1,
    alignSelf: "center",
    paddingVertical: space.gutter,
    gap: space.md,
  },
  wideCard: { maxWidth: size.page },
  parts: { flexShrink: 1, gap: space.md },
  sideBySide: { flexDirection: "row", gap: 0 },
  half: { flex: 1 },
  inset: { paddingHorizontal: space.gutter },
  body: { gap: space.sm, paddingVertical: 2 },
}));
