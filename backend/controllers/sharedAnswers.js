import zlib from "node:zlib";

const WORTH_COMPRESSING_BYTES = 1024;
const bodiesOfPage = new WeakMap();

/** Sends an answer that many members may be given from one `page`. Each version of it is written and compressed once. */
export function sendShared(req, res, page, answer) {
  if (!bodiesOfPage.has(page)) bodiesOfPage.set(page, new Map());
  const bodies = bodiesOfPage.get(page);
  const takesGzip = !!req.acceptsEncodings("gzip");
  // A list that is not the page's own has been cut down to what this member may see.
  const cutDown = Object.keys(page.rows).filter((list) => answer[list] !== page.rows[list]);
  const idsShown = cutDown.map((list) => answer[list].map(({ id }) => id));
  const key = JSON.stringify([takesGzip, answer.organization, !!answer.journal, idsShown]);
  if (!bodies.has(key)) {
    const bytes = Buffer.from(JSON.stringify(answer));
    const isGzip = takesGzip && bytes.length > WORTH_COMPRESSING_BYTES;
    bodies.set(key, { isGzip, bytes: isGzip ? zlib.gzipSync(bytes, { level: zlib.constants.Z_BEST_SPEED }) : bytes });
  }
  const { isGzip, bytes } = bodies.get(key);
  if (isGzip) res.setHeader("Content-Encoding", "gzip");
  res.setHeader("Content-Type", "application/json; charset=utf-8");
  res.end(bytes);
}
