import { AxiosError } from "axios";
import { request } from "undici";
import { createSwitchboard } from "../backend/tests/support/switchboard.js";

const FAULTS = [
  [70, null],
  [6, "lost requests"],
  [10, "lost replies"],
  [6, "late duplicates"],
  [4, "delayed requests"],
  [4, "429 and 503 answers"],
];

/** A form's boundary is chosen as it is written out. */
async function bodyOf({ data, headers }) {
  if (!(data instanceof FormData)) return { body: data, headers: headers.toJSON() };
  const written = new Response(data);
  const type = { "Content-Type": written.headers.get("content-type") };
  return { body: Buffer.from(await written.arrayBuffer()), headers: { ...headers.toJSON(), ...type } };
}

/** Real HTTP, at a fraction of the cost of axios's own adapter. */
async function deliver(config) {
  const query = Object.fromEntries(Object.entries(config.params ?? {}).filter(([, value]) => (value ?? null) !== null));
  const options = { method: config.method.toUpperCase(), query, ...(await bodyOf(config)) };
  const { statusCode: status, headers, body } = await request(config.baseURL + config.url, options);
  const text = await body.text();
  const response = { status, headers, data: text && JSON.parse(text), config };
  if (status < 300) return response;
  throw new AxiosError(`Answered ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/**
 * An axios adapter that loses requests and replies, answers 429 and 503, and holds requests back to arrive late.
 * While a call is on its way there or back, the rest of the world may move.
 */
export function unreliableAdapter(world, isCutOff) {
  const { random } = world;
  const holdBack = (config) => world.lateRequests.push(() => Promise.allSettled([deliver(config)]));

  async function forward(config) {
    await world.maybeInterleave();
    world.beforeDelivery?.(config);
    return deliver(config).finally(world.maybeInterleave);
  }

  return (config) => {
    const line = createSwitchboard(forward);
    const fault = world.isCalm ? null : random.weighted(FAULTS);
    if (fault) world.count(fault);
    line.setOffline(isCutOff() || fault === "lost requests" || fault === "delayed requests");
    if (fault === "lost replies") line.loseNextReply();
    if (fault === "429 and 503 answers") line.forceNext(random.pick([429, 503]));
    if (fault === "late duplicates" || fault === "delayed requests") holdBack(config);
    return line.adapter(config);
  };
}
