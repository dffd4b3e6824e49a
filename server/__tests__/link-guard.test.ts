// Addresses other than the stand-in shop's go only to `mayFetch`, which reads text and connects to nothing.
import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { get as getSecurely } from "node:https";
import { it } from "node:test";
import { guardedAgents, mayFetch } from "../shop-pages/guard";
import { startShop } from "./support/shop";

const hosts = (list: string) => list.split(" ").map((host) => `http://${host}/mug`);
const LOOPBACK = hosts("127.0.0.1 127.1 0x7f.0.0.1 2130706433 [::1] 127.0.0.1:8080");
const PUBLIC = hosts("shop.example shop.example:80 93.184.216.34 [2606:2800:220:1::1]");
const NEVER = [
  ...hosts("10.0.0.1 172.16.0.1 192.168.1.1 169.254.169.254 100.64.0.1 0.0.0.0 224.0.0.1"),
  ...hosts("[::] [fd00::1] [fe80::1] [::ffff:10.0.0.1] [64:ff9b::a00:1] localhost router"),
  ...hosts("shop.example:5432 ann:secret@shop.example ann@127.0.0.1"),
  ...["file:///etc/hosts", "ftp://shop.example/mug", "mug"],
];

it("each setting allows its own addresses and no others", () => {
  const allowed = (reading) => [...LOOPBACK, ...PUBLIC, ...NEVER].filter((link) => mayFetch(link, reading));
  assert.deepEqual(allowed("public"), PUBLIC);
  assert.deepEqual(allowed("loopback"), LOOPBACK);
  assert.deepEqual(allowed("off"), []);
});

it("the public guard refuses, as it connects, a name that leads to this machine", async (t) => {
  const shop = await startShop();
  t.after(shop.close);
  const { httpAgent, httpsAgent } = guardedAgents("public");
  const lookup = (_name, { all }, answer) =>
    all ? answer(null, [{ address: "127.0.0.1", family: 4 }]) : answer(null, "127.0.0.1", 4);
  for (const host of ["localhost", "127.0.0.1"]) {
    const target = { host, port: shop.port, lookup };
    const [plain] = await once(get({ ...target, agent: httpAgent }), "error");
    const [secure] = await once(getSecurely({ ...target, agent: httpsAgent }), "error");
    for (const { message } of [plain, secure]) assert.match(message, /private IP address/);
  }
  assert.equal(shop.requests.length, 0);
});
