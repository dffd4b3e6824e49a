/** Keeps a pasted link from making the server reach into its own network. */
import ipaddr from "ipaddr.js";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import type { LinkReading } from "../settings";

/** Judges a link, and each redirect, by its text alone. What a host's name leads to is for the agents to judge. */
export function mayFetch(link: string, reading: LinkReading): boolean {
  if (reading === "off" || !URL.canParse(link)) return false;
  // The parser has turned every spelling of an address, such as 0x7f.1, into the usual one.
  const { protocol, hostname, port, username, password } = new URL(link);
  if (!/^https?:$/.test(protocol) || username || password) return false;
  const host = hostname.replace(/^\[|\]$/g, "");
  const range = ipaddr.isValid(host) ? ipaddr.parse(host).range() : undefined;
  if (reading === "loopback") return range === "loopback";
  return port === "" && (range ? range === "unicast" : /\.[^.]/.test(host));
}

export interface Agents {
  httpAgent: RequestFilteringHttpAgent;
  httpsAgent: RequestFilteringHttpsAgent;
}

/** They check the address that is being connected to, so a name cannot change its answer after the check. */
export function guardedAgents(reading: LinkReading): Agents {
  const options = { allowIPAddressList: reading === "loopback" ? ["127.0.0.0/8", "::1"] : [] };
  return {
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  };
}
