import { escapeHtml } from "@benchstock/domain/html.js";

/** All text goes through here, so that none of it becomes markup. */
export const element = (name, text, attributes = "") => `<${name}${attributes}>${escapeHtml(text)}</${name}>`;

export function htmlDocument({ title, style, body }) {
  const head = `<meta charset="utf-8">${element("title", title)}<style>${style}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body}</body></html>`;
}
