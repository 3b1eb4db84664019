export const fetchBackupStatus = (client) => client.get("/backups");
export const requestGoingOn = (client) => client.post("/journal/go-on");
