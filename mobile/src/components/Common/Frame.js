import { useNavigation } from "@react-navigation/native";
import { memo, useContext, useEffect, useMemo } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePane } from "../../hooks/usePane";
import { ShellContext } from "../../context/shell";
import { themedStyles } from "../../context/theme";
import { useFocusOnReturn } from "../../hooks/useFocusOnReturn";
import { useIsShort, useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { pageColumn, space } from "../../styles/tokens";
import { ActionBar } from "./ActionBar";
import { IconButton } from "./Button";
import { FormArea } from "./FormScroll";
import { Fill, Row, Stack } from "./Layout";
import { Text } from "./Text";
import { TopBar } from "./TopBar";

/** Names the browser's tab and history entry. */
export function usePageTitle(title) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

const Footer = memo(function Footer({ bottomInset = 0, actions, children }) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <View role="region" aria-label={t("common.table.actions")} style={[styles.footer, { paddingBottom: bottomInset }]}>
      <Stack gap="sm" style={[styles.footerContent, (!children || isShort) && styles.slim]}>
        {children}
        {actions && <ActionBar actions={actions} />}
      </Stack>
    </View>
  );
});

function WindowFrame({ title, back, footer, actions: given, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { StatusBanner, Confirmation } = useContext(ShellContext);
  const actions = useMemo(() => given?.filter(Boolean) ?? [], [given]);
  const hasBar = actions.length > 0 && !isWide;
  const focusListeners = useFocusOnReturn();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right }]}
    >
      <TopBar
        title={title}
        back={back}
        topInset={insets.top}
        actions={isWide && actions.length ? actions : undefined}
      />
      {StatusBanner && <StatusBanner />}
      <View role="main" style={styles.body} {...focusListeners}>
        {children(space.gutter + (footer || hasBar ? 0 : insets.bottom))}
      </View>
      {Confirmation && <Confirmation bottomInset={footer || hasBar ? 0 : insets.bottom} />}
      {(!!footer || hasBar) && (
        <Footer bottomInset={insets.bottom} actions={hasBar && actions}>
          {footer}
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}

function PaneFrame({ title, footer, onClose, children }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.page} onKeyDown={({ key }) => key === "Escape" && onClose()}>
      <Row style={styles.paneTitle}>
        <Fill>
          <Text variant="label" tone="quiet">
            {title}
          </Text>
        </Fill>
        <IconButton plain icon="x" label={t("common.table.closePane", { title })} onPress={onClose} />
      </Row>
      {children(space.gutter)}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

/** What surrounds a screen, in the window or beside a table. `children(bottomPadding)` draws its body. */
export function Frame(props) {
  const pane = usePane();
  return <FormArea>{pane ? <PaneFrame {...props} {...pane} /> : <WindowFrame {...props} />}</FormArea>;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopColor: colors.hairline, borderTopWidth: 1 },
  footerContent: { ...pageColumn, paddingVertical: space.md },
  slim: { paddingVertical: 6 },
  paneTitle: { paddingLeft: space.gutter, paddingRight: space.xs },
}));
