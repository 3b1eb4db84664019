export const fetchBackupStatus = (client) => client.get("/backups");
