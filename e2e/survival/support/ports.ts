import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** For programs that must be told their port, or must come back on the same one. */
export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}
