import { fetchBackupStatus, requestGoingOn } from "../services/backups";
import { syncNow } from "../stores/engines";
import { currentClient } from "../stores/session";

export const loadBackupStatus = () => fetchBackupStatus(currentClient());
export const goOnPastGap = () => requestGoingOn(currentClient()).finally(syncNow);
