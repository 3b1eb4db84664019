import { AxiosError } from "axios";

const unreachable = (config) => Promise.reject(new AxiosError("Network Error", "ERR_NETWORK", config));
let current = unreachable;

/** Every client of the app sends through this, so no test reaches a real network. */
export const adapter = (config) => current(config);

/** Puts an axios adapter, such as the stand-in's, behind the app. Each test starts with none, and so offline. */
export function connectTo(next = unreachable) {
  current = next;
}

/**
 * Scripts single answers, as `{ "POST /auth/signin": (request) => ({ status, data, headers }) }`.
 * Any other call finds no server. Returns the list that collects the requests.
 */
export function answerWith(answers) {
  const requests = [];
  connectTo(async (config) => {
    const call = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      call,
      baseURL: config.baseURL,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    if (!answers[call]) return unreachable(config);
    const response = { status: 200, headers: {}, config, ...(await answers[call](request)) };
    if (response.status >= 400) throw new AxiosError("Refused", "ERR_BAD_REQUEST", config, null, response);
    return response;
  });
  return requests;
}
