/** Sends requests, and decides from how they end whether the app is online. */
import type { ErrorReply, Health } from "@shared/api";
import { onlineManager } from "@tanstack/react-query";
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { failedWith, localFailure } from "./failure";
import { serverAddress } from "./serverAddress";

const TIMEOUT_MS = 15_000;
/** A request this slow starts a probe, which has the rest of the request's time to be answered. */
const SLOW_MS = 5000;

const axios = create({
  timeout: TIMEOUT_MS,
  validateStatus: null,
  // Otherwise every request first waits for the browser to look up a cookie that is never set.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true, silentJSONParsing: true, forcedJSONParsing: true },
});

/** False for a proxy's error page or a Wi-Fi sign-in page. */
function isFromOurServer({ status, data }: AxiosResponse<unknown>): boolean {
  if (status === 204) return true;
  if (typeof data !== "object" || data === null) return false;
  const { error, problems } = data as Partial<ErrorReply & Health>;
  return status < 300 || Boolean((error?.code && error.message) || problems);
}

let repliesSoFar = 0;
let disconnections = 0;

/** For when the device says that it has lost its network. */
export function noteDisconnection(): void {
  disconnections += 1;
  onlineManager.setOnline(false);
}

async function request(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const disconnectionsBefore = disconnections;
  const response = await axios
    .request<unknown>({ ...config, baseURL: `${serverAddress()}/api` })
    .catch((error: unknown) => {
      if (isCancel(error)) throw localFailure("CANCELLED");
      if (!isAxiosError(error)) throw error;
      if (error.code === "ETIMEDOUT") throw localFailure("TIMEOUT");
      // The browser aborts requests when a page is left, which says nothing about the network.
      if (error.code !== "ECONNABORTED") onlineManager.setOnline(false);
      throw localFailure("UNREACHABLE");
    });
  if (!isFromOurServer(response)) throw localFailure("BAD_REPLY");
  repliesSoFar += 1;
  // A reply that was already on its way does not show that the network is back.
  if (disconnections === disconnectionsBefore) onlineManager.setOnline(true);
  return response;
}

let probing = false;

/** Asks for the server's health. The app goes offline if neither this nor any other request gets a reply. */
export async function probeServer(): Promise<void> {
  if (probing) return;
  probing = true;
  const repliesBefore = repliesSoFar;
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIMEOUT_MS - SLOW_MS);
  await request({ method: "GET", url: "/health", signal: limit.signal }).catch((error: unknown) => {
    const isSilent = failedWith(error, "CANCELLED") && repliesSoFar === repliesBefore;
    if (isSilent || failedWith(error, "BAD_REPLY")) onlineManager.setOnline(false);
  });
  clearTimeout(timer);
  probing = false;
}

/** Gives our server's reply, whatever its status. One slow or garbled request is no outage, so a probe decides. */
export async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const slow = setTimeout(() => void probeServer(), SLOW_MS);
  try {
    return await request(config);
  } catch (error) {
    if (failedWith(error, "BAD_REPLY")) void probeServer();
    throw error;
  } finally {
    clearTimeout(slow);
  }
}
