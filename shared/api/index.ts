export * from "./account";
export * from "./errors";
export * from "./events";
export * from "./groups";
export * from "./lists";
export * from "./live";
export * from "./news";
export * from "./people";
