// The phone's connection. A phone's XMLHttpRequest is not there, so requests go through Node.
import axios, { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let connected = true;

/** What the app has sent in this test, such as `{ line: "GET /claims" }`. */
export const requests: { line: string; body: unknown }[] = [];

export function setConnected(isConnected: boolean): void {
  connected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export const expoNetwork = {
  addNetworkStateListener: (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

type Send = () => Promise<AxiosResponse>;

const detours = new Map<string, (send: Send) => Promise<AxiosResponse>>();

/** Hands the app's next request with this line to a test, which can let things happen while it travels. */
export const detour = (line: string, travel: (send: Send) => Promise<AxiosResponse>): void =>
  void detours.set(line, travel);

async function adapter(config: InternalAxiosRequestConfig) {
  const send: Send = () => getAdapter("http")(config);
  // Only the app's requests have a base address. The other people in a test are on networks of their own.
  if (!config.baseURL) return send();
  if (!connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  const line = `${config.method?.toUpperCase()} ${config.url}`;
  requests.push({ line, body: config.data });
  const travel = detours.get(line);
  detours.delete(line);
  return travel ? travel(send) : send();
}

Object.assign(axios.defaults, { adapter, proxy: false });
