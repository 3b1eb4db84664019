import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useContext, useEffect, useMemo } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ShellContext } from "../../context/shell";
import { themedStyles } from "../../context/theme";
import { pageColumn, size, space } from "../../styles/tokens";
import { FLOATING_CLEARANCE, FloatingButtons } from "./FloatingButtons";
import { Stack } from "./Layout";
import { TopBar } from "./TopBar";

/** Names the browser's tab and history entry. */
export function usePageTitle(title) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

function Frame({ title, back, footer, floating, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { StatusBanner } = useContext(ShellContext);
  const actions = useMemo(() => floating?.filter(Boolean) ?? [], [floating]);
  const bottomInset = footer ? 0 : insets.bottom;
  usePageTitle(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <TopBar title={title} back={back} topInset={insets.top} />
      {StatusBanner && <StatusBanner />}
      <View role="main" style={styles.body}>
        {children(space.gutter + bottomInset + (actions.length ? FLOATING_CLEARANCE : 0))}
        {actions.length > 0 && <FloatingButtons actions={actions} bottom={bottomInset} />}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <Stack gap="sm" style={styles.footerContent}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A screen whose children scroll. `footer` is pinned above the keyboard; `floating` lists the corner's actions. */
export function Page({ children, ...frame }) {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      {(paddingBottom) => (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
    </Frame>
  );
}

const ROW_GAP = { height: space.sm };
const gap = <View style={ROW_GAP} />;
const RowGap = () => gap;
const DRAW_AHEAD = 120;
const FIRST_SCREENFUL = { initialDrawBatchSize: 8 };
const STAY_PUT = { disabled: true };
const idOf = (row) => row.id;

/** A screen that is one long list. Children scroll above its rows; other props go to FlashList. */
export function ListPage({ title, back, footer, floating, empty, children, ...list }) {
  return (
    <Frame {...{ title, back, footer, floating }}>
      {(paddingBottom) => (
        <FlashList
          keyExtractor={idOf}
          overrideProps={FIRST_SCREENFUL}
          drawDistance={DRAW_AHEAD}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={STAY_PUT}
          ListHeaderComponent={<Stack style={{ paddingVertical: space.md }}>{children}</Stack>}
          ListEmptyComponent={empty}
          ItemSeparatorComponent={RowGap}
          contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom }}
          {...list}
        />
      )}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, width: "100%", maxWidth: size.page, alignSelf: "center" },
  content: { padding: space.gutter, gap: 14 },
  footer: { backgroundColor: colors.card, borderTopColor: colors.hairline, borderTopWidth: 1 },
  footerContent: { ...pageColumn, paddingVertical: space.md },
}));
