export const fetchLoansOfPerson = (client, personId, params) => client.get(`/people/${personId}/loans`, { params });

export const fetchEditsOfItem = (client, itemId, params) => client.get(`/items/${itemId}/edits`, { params });
