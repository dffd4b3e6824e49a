// The only importer of FlashList. Metro moves whatever two screens import into the web's first download.
export { FlashList as default } from "@shopify/flash-list";
