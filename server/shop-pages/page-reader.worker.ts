// A thread of its own, which says once that it is ready and then answers each page with its product.
import { parentPort } from "node:worker_threads";
import type { Download } from "./page";
import { readProduct } from "./product";

parentPort?.on("message", (page: Download) => parentPort?.postMessage(readProduct(page)));
parentPort?.postMessage("ready");
