import { Agent, request, type IncomingMessage } from "node:http";

const agent = new Agent({ keepAlive: true });

/** One request on a kept connection, for a third of what `fetch` costs. */
export const roundTrip = (url: string, method: string, headers: object, body?: string | Uint8Array) =>
  new Promise<{ response: IncomingMessage; bytes: Buffer }>((resolve, reject) => {
    // Node states no length for the body of a DELETE.
    const length = body !== undefined && { "Content-Length": Buffer.byteLength(body) };
    const sending = request(url, { agent, method, headers: { ...length, ...headers } }, (response) => {
      const chunks: Buffer[] = [];
      response.on("data", (chunk) => chunks.push(chunk)).on("error", reject);
      response.on("end", () => resolve({ response, bytes: Buffer.concat(chunks) }));
    });
    sending.on("error", reject).end(body);
  });
