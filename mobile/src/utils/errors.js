import { t } from "../i18n";
import { isStorageFull } from "../platform/storageFull";

// Our refusals have lower-case codes and a message written for a person; the platform's errors have neither.
const isRefusal = ({ code, status }) => /^[a-z_]+$/.test(code ?? "") && code !== "server_error" && !(status >= 500);

/** Whether it is this device, and not the server, that is full. */
export const isOutOfRoom = (error) => !!error && !error.status && isStorageFull(error);

/** Any error, in words for a person. */
export function describeError(error) {
  if (error.status === 0) return t("common.errors.unreachable");
  if (isOutOfRoom(error)) return t("common.errors.storage");
  if (isRefusal(error)) return error.message;
  return t(error.status ? "common.errors.server" : "common.errors.unknown");
}

/** Whether the same attempt may work a moment later. */
export const isRetryable = (error) => !(error.status >= 400 && error.status < 500);
