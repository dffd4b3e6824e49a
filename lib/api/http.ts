import { HANDED_OVER_HEADER, type ErrorReply } from "@shared/api";
import { onlineManager } from "@tanstack/react-query";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { activeAccount, bearerHeader } from "../session/activeAccount";
import { dispatchSession } from "../session/store";
import { failedWith, localFailure, RequestFailure } from "./failure";
import { exchange } from "./transport";

function bodyOf({ status, data }: AxiosResponse<unknown>): unknown {
  if (status < 300) return status === 204 ? undefined : data;
  const { error } = data as Partial<ErrorReply>;
  throw error ? new RequestFailure(error.code, error.message, error.details) : localFailure("BAD_REPLY");
}

/** Sends a request as the signed-in person, to a path below `/api`. Call it through `callApi`. */
export async function callServer(config: AxiosRequestConfig): Promise<unknown> {
  if (config.method !== "GET" && !onlineManager.isOnline()) throw localFailure("OFFLINE");
  const sender = activeAccount.get();
  const response = await exchange({
    ...config,
    headers: {
      ...(sender ? bearerHeader(sender.token) : {}),
      ...(sender?.parentId && { [HANDED_OVER_HEADER]: "true" }),
      ...config.headers,
    },
  });
  const current = activeAccount.get();
  // A reply that outlived a sign-out or a hand-over must not reach the next person's screen or cache.
  if (sender && sender.userId !== current?.userId) throw localFailure("CANCELLED");
  try {
    return bodyOf(response);
  } catch (error) {
    if (sender && failedWith(error, "UNAUTHENTICATED")) {
      // The same person has signed in afresh meanwhile, and a screen is waiting.
      if (config.method === "GET" && sender.token !== current?.token) return callServer(config);
      dispatchSession({ type: "tokenRefused", token: sender.token });
    }
    const childId = failedWith(error, "HANDED_OVER") && error.details.childId;
    if (childId && sender && sender === current && !sender.parentId) {
      dispatchSession({ type: "handedOver", token: sender.token, childId });
      throw localFailure("CANCELLED");
    }
    throw error;
  }
}
