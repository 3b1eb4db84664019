import { localAddress } from "../backend/network/address.js";
import { prepare } from "./steps/prepare.js";
import { expo, serve } from "./steps/run.js";

await prepare();
const { config } = await import("dotenv");
config({ quiet: true });

const address = process.env.LAN_ADDRESS ?? localAddress();
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  process.exit(1);
}
const url = process.env.PUBLIC_URL ?? `http://${address}:${process.env.PORT ?? 5000}`;
console.log(`Phones on this network reach the server at ${url}. If that is the wrong address, set LAN_ADDRESS.`);

// An iPhone's Expo Go opens only a project whose tools are signed in, which takes EXPO_OFFLINE=0.
const { EXPO_OFFLINE = "1" } = process.env;
console.log(
  "The phone needs Expo Go for SDK 57. On an iPhone, Expo's tools must also be signed in: see docs/phone-app.md.",
);

serve(process.execPath, ["backend/server.js"], {
  env: { HOST: process.env.HOST ?? "0.0.0.0", PUBLIC_URL: url },
  stdio: ["ignore", "inherit", "inherit"],
});
serve(
  ...expo(["start", "--go", ...process.argv.slice(2)], {
    EXPO_OFFLINE,
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  }),
);
