import type { RequestHandler } from "express";
import helmet from "helmet";
import { WEB_APP_FOLDER } from "../lib/paths";
import { inlineScriptHashes } from "../lib/web-page";

const SELF = "'self'";

export function securityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith("https:");
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...inlineScriptHashes(WEB_APP_FOLDER)],
        // React Native for the web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, "blob:", "data:"],
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: [SELF, "blob:", "data:", publicUrl.replace(/^http/, "ws")],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Browsers complain of these two on a plain-HTTP address, such as one on a home network.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}

export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};
