import express, { Router, type Express } from "express";
import type { Backend } from "./backend";
import { notFound } from "./lib/http-error";
import { WEB_APP_FOLDER } from "./lib/paths";
import { stopPages } from "./mail/stop-pages";
import { readJson } from "./middleware/bodies";
import { dispatch } from "./middleware/dispatch";
import { answerErrors } from "./middleware/errors";
import { serveInvitationPage } from "./middleware/invitation-page";
import { readList } from "./middleware/list-upload";
import { photoUploads } from "./middleware/photo-upload";
import { limitPhotos, limitRequests } from "./middleware/request-limits";
import { noStore, securityHeaders } from "./middleware/security-headers";
import { identifyCaller, requireSession } from "./middleware/session";
import { serveWebApp } from "./middleware/web-app";
import { ROUTE_TABLE } from "./routes";
import type { Method } from "./routes/route";
import type { Settings } from "./settings";

function apiRouter(backend: Backend, dataDir: string): Router {
  const router = Router().use(noStore);
  const identify = identifyCaller(backend.db);
  const limitAll = limitRequests(backend.rateLimitScale);
  const withPhoto = photoUploads(dataDir);
  for (const route of ROUTE_TABLE) {
    router[route.method.toLowerCase() as Lowercase<Method>](
      route.path,
      ...(route.needsSession ? [identify, limitAll, requireSession(route)] : [limitAll]),
      ...(route.body ? [route.takesList ? readList(backend) : readJson] : []),
      ...(route.takesPhoto ? [limitPhotos(backend)] : []),
      route.takesPhoto ? withPhoto(dispatch(route, backend)) : dispatch(route, backend),
    );
  }
  return router.use((_request, _response, next) => next(notFound()));
}

export const assembleApp = (backend: Backend, { trustedProxyHops, dataDir }: Settings): Express =>
  express()
    .set("trust proxy", trustedProxyHops)
    .disable("etag")
    .disable("x-powered-by")
    .use(securityHeaders(backend.publicUrl))
    .use("/api", apiRouter(backend, dataDir))
    .use(stopPages(backend))
    .use(serveInvitationPage(backend, WEB_APP_FOLDER))
    .use(serveWebApp(WEB_APP_FOLDER))
    .use(answerErrors(backend));
