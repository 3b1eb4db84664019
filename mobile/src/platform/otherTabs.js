// A phone runs one copy of the app.
const noOtherTabs = { announce() {}, listen() {} };

export const sessionChannel = noOtherTabs;
export const syncChannel = noOtherTabs;
