import { useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { MOST_WRONG_TRIES, unlock } from "../../actions/sharedDevice";
import {
  Banner,
  Button,
  Card,
  Fill,
  FormArea,
  FormScroll,
  IconButton,
  Notice,
  Row,
  Stack,
  Text,
  usePageTitle,
} from "../../components/Common";
import { usePendingCount } from "../../components/Sync/useSyncCounts";
import { themedStyles } from "../../context/theme";
import { useIsOffline, useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { nameOf, useSession } from "../../stores/session";
import { canUnlock, clerkOf } from "../../stores/sharedDevice";
import { pageColumn, size, space } from "../../styles/tokens";
import { joinFacts } from "../../utils/quantities";
import { ClerkNames } from "./ClerkNames";
import { LabelScanner } from "./LabelScanner";
import { PinPad } from "./PinPad";
import { StopSharingButton } from "./StopSharingButton";

function SyncState({ isAnyoneSignedIn }) {
  const count = usePendingCount();
  const isOffline = useIsOffline();
  const lacksRows = useSnapshot(({ view }) => view.loaded && !view.complete);
  if (!isAnyoneSignedIn) return <Notice tone="caution" message={t("shared.lock.allEnded", { count })} />;
  if (lacksRows) return <Notice tone="caution" icon="download-cloud" message={t("shared.lock.downloading")} />;
  if (isOffline) return <Notice tone="caution" icon="cloud-off" message={t("queue.banner.offline", { count })} />;
  return count > 0 && <Notice icon="upload-cloud" message={t("queue.pendingCount", { count })} />;
}

function PinCard({ clerk, onBack, onSignIn }) {
  const styles = useStyles();
  const { user, token, wrongTries } = clerk;
  return (
    <Card style={styles.pinCard}>
      <Row>
        <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
        <Fill>
          <Text variant="heading">{nameOf(user)}</Text>
        </Fill>
      </Row>
      {canUnlock(clerk) ? (
        <>
          <Text center aria-live="polite" tone={wrongTries ? "bad" : "quiet"}>
            {wrongTries ? t("shared.pin.wrong", { count: MOST_WRONG_TRIES - wrongTries }) : t("shared.pin.enter")}
          </Text>
          <PinPad onPin={(pin) => unlock(user.id, pin)} />
          <Button compact variant="plain" label={t("shared.pin.forgot")} onPress={onSignIn} />
        </>
      ) : (
        <>
          <Notice tone="caution" message={t(token ? "shared.pin.removed" : "shared.lock.ended")} />
          <Button label={t("shared.add.againTitle")} onPress={onSignIn} />
        </>
      )}
    </Card>
  );
}

export function LockScreen({ navigation }) {
  const styles = useStyles();
  const shared = useSession((session) => session.shared);
  const [chosenId, setChosenId] = useState(null);
  usePageTitle(t("shared.lock.title"));
  if (!shared) return null;
  const { clerks, orgName, deviceName } = shared;
  const chosen = clerkOf(chosenId, { shared });
  const choose = ({ user }) => setChosenId(user.id);
  function signIn(params) {
    setChosenId(null);
    navigation.navigate("AddClerk", params);
  }
  return (
    <SafeAreaView style={styles.page}>
      <FormArea>
        <FormScroll role="main" contentContainerStyle={styles.content}>
          {chosen ? (
            <PinCard clerk={chosen} onBack={() => setChosenId(null)} onSignIn={() => signIn({ userId: chosenId })} />
          ) : (
            <Stack>
              <Banner title={t("shared.lock.title")} subtitle={joinFacts(orgName, deviceName)} />
              <SyncState isAnyoneSignedIn={clerks.some(({ token }) => token)} />
              <ClerkNames clerks={clerks} onChoose={choose} />
              <LabelScanner clerks={clerks} onChoose={choose} />
              <Button variant="plain" icon="user-plus" label={t("shared.add.title")} onPress={() => signIn()} />
              {!clerks.some(canUnlock) && <StopSharingButton />}
            </Stack>
          )}
        </FormScroll>
      </FormArea>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { ...pageColumn, flexGrow: 1, justifyContent: "center", paddingVertical: space.gutter },
  pinCard: { width: "100%", maxWidth: size.dialog, alignSelf: "center" },
}));
