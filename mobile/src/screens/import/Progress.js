import { ProgressBar, Text } from "../../components/Common";
import { t } from "../../i18n";

/** `sent` is a fraction of the file; `added` counts items, out of `total`. */
export function Progress({ sent = 0, added, total }) {
  const label = added
    ? t("import.progress.adding", { added: Math.min(added, total), total })
    : t(sent < 1 ? "import.progress.sending" : "import.progress.reading");
  return (
    <>
      <Text variant="label" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} value={added ? added / total : sent} />
    </>
  );
}
