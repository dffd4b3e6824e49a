import { fileURLToPath } from "node:url";

// This file and the bundle in dist/server both lie two folders below the package's root.
const inPackage = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inPackage("migrations");
export const WEB_APP_FOLDER = inPackage("dist/web");
