import { accountRoutes } from "./account";
import { childLinkRoutes } from "./child-links";
import { claimRoutes } from "./claims";
import { eventRoutes } from "./events";
import { groupRoutes } from "./groups";
import { handOverRoutes } from "./hand-over";
import { importRoutes } from "./imports";
import { itemRoutes } from "./items";
import { linkPreviewRoutes } from "./link-previews";
import { listRoutes } from "./lists";
import { newsRoutes } from "./news";
import { peopleRoutes } from "./people";
import { recoveryRoutes } from "./recovery";
import type { Route } from "./route";

export const ROUTES_BY_TOPIC = {
  Lists: listRoutes,
  Imports: importRoutes,
  Claims: claimRoutes,
  Groups: groupRoutes,
  Items: itemRoutes,
  Links: linkPreviewRoutes,
  People: [...peopleRoutes, ...childLinkRoutes],
  Events: eventRoutes,
  News: newsRoutes,
  Account: accountRoutes,
  "Handing over": handOverRoutes,
  Recovery: recoveryRoutes,
} satisfies Record<string, Route[]>;

export const ROUTE_TABLE: Route[] = Object.values(ROUTES_BY_TOPIC).flat();

type AnyRoute = (typeof ROUTES_BY_TOPIC)[keyof typeof ROUTES_BY_TOPIC][number];

/** Each route's request and reply by its name. The app's client is typed from this. */
export type ApiRoutes = { [Row in AnyRoute as Row["name"]]: NonNullable<Row["types"]> };
