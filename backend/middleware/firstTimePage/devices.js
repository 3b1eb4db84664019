/**
 * The steps for each kind of device, as HTML. The first whose `agent` matches is shown open.
 * `trust` follows the download; `install` is done in the app's own page.
 */
export const DEVICES = [
  {
    id: "ios",
    name: "iPhone or iPad",
    agent: /iPhone|iPad/,
    trust: [
      "Download it in <b>Safari</b>, and tap <b>Allow</b>.",
      "Open <b>Settings</b>, then <b>Profile Downloaded</b>. <b>More Details</b> shows the fingerprint.",
      "Tap <b>Install</b>.",
      "In <b>Settings › General › About › Certificate Trust Settings</b>, switch on <b>Benchstock authority</b>. It does not work without this step.",
    ],
    install: [
      "With Benchstock open in Safari, tap <b>Share</b>, then <b>Add to Home Screen</b>.",
      "Open it from the Home Screen, and <b>sign in there</b>. Safari keeps its data apart, and may erase it after a week.",
    ],
  },
  {
    id: "android",
    name: "Android",
    agent: /Android/,
    trust: [
      "Download it. If Android says that it cannot be installed from here, close that message.",
      "Open <b>Settings</b>, search for <b>CA certificate</b>, tap <b>Install anyway</b>, and pick the file. Android asks for a screen lock if there is none.",
      "<b>Trusted credentials › User</b> shows the fingerprint.",
    ],
    install: [
      "With Benchstock open in Chrome, tap <b>⋮</b>, then <b>Add to Home screen</b> or <b>Install app</b>.",
      "Open it from the Home screen, and sign in.",
    ],
  },
  {
    id: "computer",
    name: "Computer",
    agent: /^/,
    trust: [
      "Download it. Opening the file shows the fingerprint.",
      "<b>Windows:</b> open the file, where <b>Details</b> shows the <b>Thumbprint</b>. Choose <b>Install Certificate</b>, and place it in <b>Trusted Root Certification Authorities</b>.",
      "<b>Mac:</b> open the file in <b>Keychain Access</b>, and set <b>Trust</b> to <b>Always Trust</b>.",
      "<b>Linux, or Firefox anywhere:</b> search the browser's settings for <b>certificates</b>, and import it as an authority that identifies websites.",
      "Restart the browser.",
    ],
    install: [
      "In Chrome or Edge, choose <b>Install</b> at the end of the address bar. In Safari, choose <b>File › Add to Dock</b>. A bookmark works too.",
      "Open it, and sign in.",
    ],
  },
];
