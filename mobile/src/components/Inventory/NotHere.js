import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { EmptyState, Page, Spinner } from "../Common";

/** Stands in for rows that this device has not downloaded yet. */
export function NotDownloaded({ view }) {
  const isOffline = useIsOffline();
  if (!view.loaded || view.isPartlyRead || !isOffline) return <Spinner />;
  return (
    <EmptyState
      icon="cloud-off"
      title={t("inventory.notDownloaded.title")}
      message={t("inventory.notDownloaded.message")}
    />
  );
}

/** The page of an item or serial that is not on this device. */
export function MissingPage({ title, view }) {
  return (
    <Page title={title}>
      {view.complete && !view.isPartlyRead ? (
        <EmptyState icon="search" message={t("inventory.missing")} />
      ) : (
        <NotDownloaded view={view} />
      )}
    </Page>
  );
}

/** The page of a form that was reached by its address, without the right to use it. */
export function NotAllowedPage({ title }) {
  return (
    <Page title={title}>
      <EmptyState icon="lock" message={t("inventory.notAllowed")} />
    </Page>
  );
}
