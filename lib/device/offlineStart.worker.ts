// The service worker that lets the web app start with no network. It keeps the build's files, and no reply of the API.
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

/** Filled in by scripts/build/web.ts. */
declare const BUILT_FILES: PrecacheEntry[];

/** A weak signal in a shop can take far longer to fail. */
const PATIENCE_SECONDS = 4;

async function unlessServerIsDown({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error("A proxy answered in the server's place.");
  return response;
}

// The server's page comes first, so that an upgrade shows at the next start.
const page = new NetworkOnly({
  networkTimeoutSeconds: PATIENCE_SECONDS,
  plugins: [
    { fetchDidSucceed: unlessServerIsDown },
    new PrecacheFallbackPlugin({ fallbackURL: "/index.html" }),
  ],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));
precacheAndRoute(BUILT_FILES);
