import { ActivityIndicator } from "react-native";
import { useColors } from "../../context/theme";
import { t } from "../../i18n";
import { ErrorNotice } from "./Notice";

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={useColors().accent}
      style={{ margin: 32 }}
    />
  );
}

/** Shows the result of useLoad: a spinner, the error with Retry, or `children(data)`. */
export function LoadState({ load, children }) {
  return (
    <>
      <ErrorNotice error={load.error} onRetry={load.retry} />
      {load.loaded ? children(load.data) : load.loading && <Spinner />}
    </>
  );
}
