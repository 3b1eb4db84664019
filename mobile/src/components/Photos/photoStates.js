import { t } from "../../i18n";

const LOOKS = {
  draft: { tone: "quiet", icon: "edit-2" },
  pending: { tone: "caution", icon: "clock" },
  uploading: { tone: "accent", icon: "upload-cloud" },
  uploaded: { tone: "good", icon: "check" },
  failed: { tone: "bad", icon: "alert-circle" },
};

export const isUploading = ({ progress }) => progress !== undefined;

/** A photo's state as a Pill's `{label, tone, icon}`. */
export function describeState(photo) {
  const state = isUploading(photo) && photo.state !== "uploaded" ? "uploading" : photo.state;
  return { ...LOOKS[state], label: t(`photos.states.${state}`, { percent: Math.round(photo.progress * 100) }) };
}

export function describeReason({ reason, message, transactionId, componentId }) {
  if (reason === "fault" && message) return t("photos.reasons.serverFault", { message });
  if (reason === "noRoom" && transactionId) return t("photos.reasons.noRoomOnTransaction");
  if (reason === "noRoom" && componentId) return t("photos.reasons.noRoomOnComponent");
  return t(`photos.reasons.${reason}`, { message });
}

/** "3 of 5". Other devices can fill an item while a photo waits here, which is then counted apart. */
export const describeCount = (photos, limit) =>
  photos.length > limit
    ? t("photos.countOver", { count: photos.length - limit, limit })
    : t("photos.countOf", { count: photos.length, limit });
