import { fetchBackupStatus } from "../services/backups";
import { currentClient } from "../stores/session";

export const loadBackupStatus = () => fetchBackupStatus(currentClient());
