import { t } from "../../i18n";
import { Caption, ProgressBar } from "../Common";
import { describeReason, isUploading } from "./photoStates";

/** How far an unsent photo's upload has come, or why it waits. */
export function PhotoStatus({ photo }) {
  // A failed photo keeps its words through each new try, so that its buttons stay where they are.
  if (isUploading(photo) && photo.state === "pending")
    return <ProgressBar label={t("photos.uploading")} value={photo.progress} />;
  if (!photo.reason) return null;
  return <Caption tone={photo.state === "failed" ? "bad" : "quiet"}>{describeReason(photo)}</Caption>;
}
