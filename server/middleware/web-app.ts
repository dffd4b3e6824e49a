import { basename } from "node:path";
import { Router } from "express";
import expressStaticGzip from "express-static-gzip";

/** Expo writes a hash of the content into the name of every script, font and image that it bundles. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** A request for a file of the build, as opposed to one of the app's screens. */
const FILE_PATH = /^\/(_expo|assets|icons)\/|^\/[^/]+\.\w+$/;

function cachingFor(fileName: string): string {
  if (HASHED_NAME.test(fileName)) return "public, max-age=31536000, immutable";
  // no-store also keeps a signed-out account's screen out of the browser's Back button.
  return fileName.startsWith("index.html") ? "no-store" : "no-cache";
}

/** Serves the exported web app, answering every address of a screen with its one page. */
export function serveWebApp(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      cacheControl: false,
      setHeaders: (response, path) => response.setHeader("Cache-Control", cachingFor(basename(path))),
    },
  });

  return Router()
    .use((request, _response, next) => {
      if (!FILE_PATH.test(request.path)) request.url = "/index.html";
      next();
    })
    .use(files)
    .use((_request, response) => {
      response.set("Cache-Control", "no-store").sendStatus(404);
    });
}
