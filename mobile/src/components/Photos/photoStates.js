const LOOKS = {
  draft: { tone: "quiet", icon: "edit-2" },
  pending: { tone: "caution", icon: "clock" },
  uploading: { tone: "accent", icon: "upload-cloud" },
  uploaded: { tone: "good", icon: "check" },
  failed: { tone: "bad", icon: "alert-circle" },
};

export const isUploading = ({ progress }) => progress !== undefined;

/** A photo's state as a Pill's `{label, tone, icon}`. */
export function describeState(t, photo) {
  const state = isUploading(photo) && photo.state !== "uploaded" ? "uploading" : photo.state;
  return { ...LOOKS[state], label: t(`photos.states.${state}`, { percent: Math.round(photo.progress * 100) }) };
}

export const describeReason = (t, { reason, message }) =>
  t(`photos.reasons.${reason === "fault" && message ? "serverFault" : reason}`, { message });
