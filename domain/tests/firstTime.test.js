import fc from "fast-check";
import { addressInCode, firstTimeUrl } from "../firstTime.js";

test("a server's code leads back to its address, on the port that it listens on", () => {
  const hosts = fc.oneof(fc.domain(), fc.ipV4(), fc.constant("[fd00::1]"));
  const ports = fc.oneof(fc.constantFrom(80, 443), fc.integer({ min: 1, max: 65535 }));
  const portOf = (url) => Number(new URL(url).port || (url.startsWith("https") ? 443 : 80));
  fc.assert(
    fc.property(hosts, ports, fc.boolean(), (host, port, hasOwnAuthority) => {
      const { origin } = new URL(`https://${host}:${port}`);
      const code = firstTimeUrl(origin, { hasOwnAuthority });
      expect([addressInCode(code), portOf(code)]).toEqual([origin, port]);
      expect(code.startsWith("http:")).toBe(hasOwnAuthority);
    }),
    { seed: 1 },
  );
});

test.each(["5120012345678", "https://other.example/", "https://unit.example@other.example/start", "ftp://a/start"])(
  "%s is no server's code",
  (payload) => expect(addressInCode(payload)).toBeNull(),
);
