/** Enlarges the text and nothing else, as a browser's text size does. */
export const enlargeText = (page, factor = 1.5) =>
  page.evaluate((times) => {
    for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
      for (const name of ["fontSize", "lineHeight"])
        if (style?.[name].endsWith("px")) style[name] = `${parseFloat(style[name]) * times}px`;
    }
  }, factor);

/** The words on screen that start on one line and end on the next. */
export const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node; (node = walker.nextNode());) {
      if (!node.parentElement.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });
