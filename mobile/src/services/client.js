import { PROTOCOL, PROTOCOL_HEADER } from "@benchstock/domain/protocol.js";
import { create, isAxiosError } from "axios";

const STALL_MS = 10_000;

/** A failed call. `status` is 0 when our server did not answer. */
export class ApiError extends Error {
  constructor({ status, code, message, details, retryAfter }) {
    super(message);
    Object.assign(this, { status, code, details, retryAfter });
  }
}

// A slow link may take minutes over a photo, so the limit is on silence and not on the whole call.
function watchForStall(config) {
  const controller = new AbortController();
  let timer;
  const restart = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), config.stallMs ?? STALL_MS);
  };
  let finished = false;
  for (const name of ["onUploadProgress", "onDownloadProgress"]) {
    const report = config[name];
    config[name] = (event) => {
      if (!finished) restart();
      report?.(event);
    };
  }
  config.signal?.addEventListener("abort", () => controller.abort());
  config.signal = controller.signal;
  config.stopWatching = () => {
    finished = true;
    clearTimeout(timer);
  };
  restart();
  return config;
}

/** React Native puts the system's reason, such as an untrusted certificate, where a text answer would be. */
function reasonOf(request) {
  // Asking for the text of any other kind of answer throws.
  const isText = !request?.responseType || request.responseType === "text";
  return isText && request?.responseText;
}

function toApiError({ request, response, message }) {
  // An answer that was cut off has its status and no more.
  if (!response || response.status < 300) {
    return new ApiError({ status: 0, code: "unreachable", message: (!response && reasonOf(request)) || message });
  }
  const retryAfter = Number(response.headers["retry-after"]) || undefined;
  return new ApiError({ code: "server_error", message, ...response.data, status: response.status, retryAfter });
}

/**
 * The one axios client. Calls resolve to the answer's body and reject with an ApiError.
 * `getToken` may be async, and `onTokenRefused(token)` is awaited at a 401. `adapter` replaces the network.
 */
export function createClient({ server, getToken, onTokenRefused, adapter }) {
  const client = create({
    baseURL: `${server}/api`,
    headers: { [PROTOCOL_HEADER]: PROTOCOL },
    ...(adapter && { adapter }),
  });
  client.interceptors.request.use(async (config) => {
    config.token = await getToken?.();
    if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
    return watchForStall(config);
  });
  client.interceptors.response.use(
    ({ config, data, headers }) => {
      config.stopWatching();
      // A captive portal answers 200 with its own page.
      if (/html/.test(headers["content-type"])) throw toApiError({ message: "Another server answered." });
      return data;
    },
    async (error) => {
      error.config?.stopWatching();
      if (error.response?.status === 401) await onTokenRefused?.(error.config.token);
      throw isAxiosError(error) ? toApiError(error) : error;
    },
  );
  return client;
}

/** Stands for the client that `make` gives, so that the first screen does not wait for axios to load. */
export function madeAtFirstCall(make) {
  let client;
  const callOf =
    (method) =>
    (...args) =>
      (client ??= make())[method](...args);
  return { get: callOf("get"), post: callOf("post"), patch: callOf("patch"), delete: callOf("delete") };
}
