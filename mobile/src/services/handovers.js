export const fetchHandover = (client, id) => client.get(`/handovers/${id}`);
