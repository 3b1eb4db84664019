import axios, { AxiosError } from "axios";
import { Refusal } from "../../../domain/errors.js";

const CODE_OF_STATUS = { 409: "insufficient_stock", 429: "too_many_tries", 500: "server_error", 503: "busy" };

/** An axios adapter in front of `forward`, with switches for what a network and a server do wrong. */
export function createSwitchboard(forward = axios.getAdapter("http")) {
  let isOffline = false;
  let repliesToLose = [];
  let forcedAnswers = [];
  const calls = [];
  const cutHeldPulls = new Set();

  const take = (waiting, call) => waiting.find(({ route = "" }) => call.includes(route));
  const unreachable = (config) => new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

  /** A pull that the server holds ends with the connection. */
  const untilOffline = (config) =>
    new Promise((resolve, reject) => {
      const cut = () => reject(unreachable(config));
      cutHeldPulls.add(cut);
      forward(config)
        .then(resolve, reject)
        .finally(() => cutHeldPulls.delete(cut));
    });

  async function adapter(config) {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    if (isOffline) throw unreachable(config);
    calls.push(call);
    const forced = take(forcedAnswers, call);
    if (forced) {
      forcedAnswers = forcedAnswers.filter((other) => other !== forced);
      const { status, retryAfter = 1, code = CODE_OF_STATUS[status] } = forced;
      const headers = status === 429 ? { "retry-after": String(retryAfter) } : {};
      const response = { status, headers, data: new Refusal(code).toJSON(), config };
      throw new AxiosError(`Forced ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    const lost = take(repliesToLose, call);
    if (!lost) return config.params?.wait ? untilOffline(config) : forward(config);
    repliesToLose = repliesToLose.filter((other) => other !== lost);
    await forward(config).catch(() => {});
    throw unreachable(config);
  }

  // A `route` is part of a call such as "POST /changes"; without one, the switch takes the next call.
  return {
    adapter,
    calls,
    setOffline(value) {
      isOffline = value;
      if (value) cutHeldPulls.forEach((cut) => cut());
    },
    /** The server acts on the call, and its reply never arrives. */
    loseNextReply: (route) => repliesToLose.push({ route }),
    /** The server never sees the call. Options: `route`, `code`, `retryAfter`. */
    forceNext: (status, options) => forcedAnswers.push({ status, ...options }),
  };
}
