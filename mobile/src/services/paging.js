/** Every page of a list, from `fetchPage(after)`. */
export async function allPages(fetchPage) {
  const pages = [await fetchPage()];
  while (pages.at(-1).next) pages.push(await fetchPage(pages.at(-1).next));
  return pages;
}
