import { eventually } from "../../e2e/support/waiting.js";
import { afterwards, freePorts, startProgram } from "./programs.js";

const shown = "filter(e => e.getClientRects().length).at(-1)";
const FINDERS = {
  text: `return [...document.querySelectorAll("body *")].filter(e => e.textContent === arguments[0]).${shown}`,
  control: `return [...document.querySelectorAll("button, input, [role=button], [role=radio], a")]
    .filter(e => (e.getAttribute("aria-label") ?? e.textContent) === arguments[0]).${shown}`,
};

/** Starts a W3C WebDriver server on loopback, for the browsers that Playwright has no build of here. */
export async function startDriver(command, argsFor, env) {
  const [port] = await freePorts(1);
  const root = `http://127.0.0.1:${port}`;
  await startProgram(command, argsFor(port), { env, isReady: () => fetch(`${root}/status`) });

  async function send(method, route, body) {
    const headers = { "Content-Type": "application/json" };
    const response = await fetch(root + route, { method, headers, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  /** Opens the browser. Finding waits, and looks only at what is shown. */
  return async function openBrowser(alwaysMatch) {
    const { sessionId, capabilities } = await send("POST", "/session", { capabilities: { alwaysMatch } });
    const post = (route, body = {}) => send("POST", `/session/${sessionId}${route}`, body);
    const run = (script, ...args) => post("/execute/sync", { script, args });
    let quitting;
    const quit = () => (quitting ??= send("DELETE", `/session/${sessionId}`));
    afterwards(quit);

    const withElement = (finder, name, act) =>
      eventually(async () => {
        const element = await run(FINDERS[finder], name);
        if (!element) throw new Error(`"${name}" is not in: ${await run("return document.body.innerText")}`);
        await act?.(`/element/${Object.values(element)[0]}`);
      }, 45_000);

    return {
      version: capabilities.browserVersion,
      run,
      quit,
      open: (url) => post("/url", { url }),
      // Firefox's own refresh command is a forced one, which passes by the service worker.
      reload: () => send("GET", `/session/${sessionId}/url`).then((url) => post("/url", { url })),
      see: (content) => withElement("text", content),
      press: (name) => withElement("control", name, (element) => post(`${element}/click`)),
      pressText: (content) => withElement("text", content, (element) => post(`${element}/click`)),
      async fill(valuesByLabel) {
        for (const [label, text] of Object.entries(valuesByLabel)) {
          await withElement("control", label, async (element) => {
            await run("arguments[0].focus(); arguments[0].select()", await run(FINDERS.control, label));
            await post(`${element}/value`, { text });
          });
        }
      },
      /** Has the next file picker answer with this JPEG, since no driver can work the system's own. */
      willPick: (bytes) =>
        run(
          `const files = new DataTransfer();
          files.items.add(new File([new Uint8Array(arguments[0])], "photo.jpg", { type: "image/jpeg" }));
          document.addEventListener("click", (event) => {
            if (event.target.type !== "file") return;
            event.preventDefault();
            event.target.files = files.files;
            event.target.dispatchEvent(new Event("change"));
          }, true);`,
          [...bytes],
        ),
    };
  };
}
