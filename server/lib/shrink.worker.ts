// A process of its own, which shrinks the image at the path given and sends back the JPEGs or the error.
import { writeFile } from "node:fs/promises";
import { shrink } from "./shrink";

// When memory runs out, Linux should end this process and not the server. Other systems have no such file.
void writeFile("/proc/self/oom_score_adj", "1000")
  .catch(() => {})
  .then(() => shrink(process.argv[2] ?? ""))
  .catch((error: Error) => error)
  .then((outcome) => process.send?.(outcome));
