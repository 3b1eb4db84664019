import { useEffect, useState } from "react";
import { t } from "../../i18n";
import { onFileToShare, shareFiles } from "../../platform/files.web";
import { ConfirmDialog } from "../Common";

/** Holds the files of a Home Screen app on iOS. Its share sheet opens only just after a tap, and a file can take long. */
export function FilesToSave() {
  const [files, setFiles] = useState([]);
  useEffect(() => onFileToShare((file) => setFiles((earlier) => [...earlier, file])), []);

  async function share() {
    if (await shareFiles(files)) setFiles((latest) => latest.filter((file) => !files.includes(file)));
  }

  if (!files.length) return null;
  return (
    <ConfirmDialog
      title={t("device.files.ready", { count: files.length })}
      message={t("device.files.how")}
      confirmLabel={t("device.files.save")}
      onConfirm={share}
      onCancel={() => setFiles([])}
    />
  );
}
