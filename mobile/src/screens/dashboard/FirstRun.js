import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { Button, Card, EmptyState, ErrorNotice, Spinner, Text } from "../../components/Common";
import { useIsOffline, useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { syncNow } from "../../stores/engines";

/** Stands in for the figures until the first pull has finished, since a part of the stock would give wrong ones. */
export function Downloading() {
  const error = useSnapshot((snapshot) => snapshot.error);
  if (useIsOffline()) {
    return (
      <Card>
        <EmptyState
          icon="cloud-off"
          tone="caution"
          title={t("dashboard.notDownloaded.title")}
          message={t("dashboard.notDownloaded.message")}
        />
      </Card>
    );
  }
  return (
    <Card title={t("dashboard.downloading.title")}>
      <Text tone="quiet">{t("dashboard.downloading.message")}</Text>
      {error ? <ErrorNotice error={error} onRetry={syncNow} /> : <Spinner />}
    </Card>
  );
}

export function FirstItem({ membership }) {
  const { navigate } = useNavigation();
  const mayAdd = canSomewhere(membership, "manageItems");
  return (
    <Card title={t("dashboard.empty.title")}>
      <Text tone="quiet">{t(mayAdd ? "dashboard.empty.yourTurn" : "dashboard.empty.leadsTurn")}</Text>
      {mayAdd && <Button icon="plus" label={t("dashboard.empty.add")} onPress={() => navigate("ItemEditor")} />}
      {canSomewhere(membership, "import") && (
        <Button
          variant="secondary"
          icon="upload"
          label={t("dashboard.empty.import")}
          onPress={() => navigate("Import")}
        />
      )}
    </Card>
  );
}
