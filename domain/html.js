/** Text as it must be written into a page or an attribute to stay text. */
export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
