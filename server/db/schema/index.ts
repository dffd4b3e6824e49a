export * from "./groups";
export * from "./items";
export * from "./live";
export * from "./news";
export * from "./events";
export * from "./people";
export * from "./requests";
export * from "./sessions";
