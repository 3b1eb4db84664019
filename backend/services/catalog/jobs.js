export const createCatalogJobs = () => ({ stop: async () => {} });
