import { accountRoutes } from "./account";
import { claimRoutes } from "./claims";
import { eventRoutes } from "./events";
import { groupRoutes } from "./groups";
import { itemRoutes } from "./items";
import { listRoutes } from "./lists";
import { newsRoutes } from "./news";
import { peopleRoutes } from "./people";
import type { Route } from "./route";

export const ROUTES_BY_TOPIC: Record<string, Route[]> = {
  Lists: listRoutes,
  Claims: claimRoutes,
  Groups: groupRoutes,
  Items: itemRoutes,
  People: peopleRoutes,
  Events: eventRoutes,
  News: newsRoutes,
  Account: accountRoutes,
};

export const ROUTE_TABLE: Route[] = Object.values(ROUTES_BY_TOPIC).flat();
