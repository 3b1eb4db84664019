import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { size, space } from "../../styles/tokens";
import { Card, FormArea, FormScroll, Stack, Text, usePageTitle } from "../Common";

/** The frame of the screens that come before the app: the brand over one centered card. */
export function AuthPage({ title, message, below, children }) {
  const styles = useStyles();
  usePageTitle(title);
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <FormArea>
          <FormScroll role="main" contentContainerStyle={styles.content}>
            <Stack gap="gutter" style={styles.column}>
              <Stack gap="xs">
                <Text variant="display" aria-level={1} tone="accent" center>
                  {t("common.brand")}
                </Text>
                <Text tone="quiet" center>
                  {t("auth.tagline")}
                </Text>
              </Stack>
              <Card style={styles.card}>
                <Stack gap="xs">
                  <Text variant="title">{title}</Text>
                  {!!message && <Text tone="quiet">{message}</Text>}
                </Stack>
                {children}
              </Card>
              {below}
            </Stack>
          </FormScroll>
        </FormArea>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", padding: space.gutter },
  column: { width: "100%", maxWidth: size.dialog, alignSelf: "center" },
  card: { padding: 22, gap: 14 },
}));
