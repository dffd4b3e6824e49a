// The phone's connection. A phone's XMLHttpRequest is not there, so requests go through Node.
import axios, { AxiosError, getAdapter, type InternalAxiosRequestConfig } from "axios";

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

async function adapter(config: InternalAxiosRequestConfig) {
  // Only the app's requests have a base address. The other people in a test are on networks of their own.
  if (config.baseURL) {
    if (!connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    requests.push({ line: `${config.method?.toUpperCase()} ${config.url}`, body: config.data });
  }
  return getAdapter("http")(config);
}

Object.assign(axios.defaults, { adapter, proxy: false });
