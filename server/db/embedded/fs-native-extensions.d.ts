// The last release that loads on Node 20 ships no types. From 1.6 it crashes the process there.
declare module "fs-native-extensions" {
  export function tryLock(fileDescriptor: number): boolean;
}
