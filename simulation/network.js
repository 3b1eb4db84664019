import axios from "axios";
import { createSwitchboard } from "../backend/tests/support/switchboard.js";

const FAULTS = [
  [70, null],
  [6, "lost requests"],
  [10, "lost replies"],
  [6, "late duplicates"],
  [4, "delayed requests"],
  [4, "429 and 503 answers"],
];

const http = axios.getAdapter("http");
const deliver = ({ onUploadProgress, onDownloadProgress, signal, ...config }) =>
  http({ ...config, maxRedirects: 0, proxy: false });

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
