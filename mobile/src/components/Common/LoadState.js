import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "../../context/theme";
import { ErrorNotice } from "./Notice";

export function Spinner() {
  const { t } = useTranslation();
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
