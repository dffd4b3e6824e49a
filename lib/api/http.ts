import type { ErrorReply } from "@shared/api";
import { onlineManager } from "@tanstack/react-query";
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { activeAccount, bearerHeader, refusedToken } from "../session/activeAccount";
import { failedWith, localFailure, RequestFailure } from "./failure";
import { serverAddress } from "./serverAddress";

const TIMEOUT_MS = 15_000;

const transport = create({
  timeout: TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true, silentJSONParsing: true, forcedJSONParsing: true },
});

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    const response = await transport.request<unknown>(config);
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    if (isCancel(error)) throw localFailure("CANCELLED");
    if (!isAxiosError(error)) throw error;
    if (error.code === "ETIMEDOUT") throw localFailure("TIMEOUT");
    // The browser aborts requests when a page is left, which says nothing about the network.
    if (error.code !== "ECONNABORTED") onlineManager.setOnline(false);
    throw localFailure("UNREACHABLE");
  }
}

function bodyOf({ status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204) return undefined;
  if (typeof data !== "object" || data === null) throw localFailure("BAD_REPLY");
  if (status < 300) return data;
  const { error } = data as Partial<ErrorReply>;
  throw error?.code && error.message
    ? new RequestFailure(error.code, error.message, error.details)
    : localFailure("BAD_REPLY");
}

/** Sends a request as the signed-in person, to a path below `/api`. Call it through `callApi`. */
export async function callServer(config: AxiosRequestConfig): Promise<unknown> {
  if (config.method !== "GET" && !onlineManager.isOnline()) throw localFailure("OFFLINE");
  const sender = activeAccount.get();
  const response = await exchange({
    ...config,
    baseURL: `${serverAddress()}/api`,
    headers: { ...(sender ? bearerHeader(sender.token) : {}), ...config.headers },
  });
  const current = activeAccount.get();
  // A reply that outlived a sign-out must not reach the next person's screen or cache.
  if (sender && sender.userId !== current?.userId) throw localFailure("CANCELLED");
  try {
    return bodyOf(response);
  } catch (error) {
    if (sender && failedWith(error, "UNAUTHENTICATED")) {
      // The same person has signed in afresh meanwhile, and a screen is waiting.
      if (config.method === "GET" && sender.token !== current?.token) return callServer(config);
      refusedToken.set(sender.token);
    }
    throw error;
  }
}
