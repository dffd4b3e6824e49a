// `npm run docs:api`
import { writeFileSync } from "node:fs";
import { openApiText } from "./lib/openapi";

writeFileSync("docs/openapi.json", openApiText());
