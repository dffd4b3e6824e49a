/** A bare HTTP client. It keeps every header as sent, and judges nothing. */
import { createHash } from "node:crypto";
import sharp from "sharp";
import { roundTrip } from "../../support/round-trip";

export interface Answer {
  status: number;
  /** Each as `Name: value`, in the order sent. Only `Date` is left out. */
  headers: string[];
  /** The text, or the digest of an image. */
  text: string;
}

export interface Call {
  method: string;
  path: string;
  headers: Record<string, string>;
  json?: unknown;
  withPhoto?: boolean;
}

const BOUNDARY = "photo-boundary";

const photoForm = sharp({ create: { width: 4, height: 4, channels: 3, background: "teal" } })
  .png()
  .toBuffer()
  .then((png) =>
    Buffer.concat([
      Buffer.from(`--${BOUNDARY}\r\nContent-Disposition: form-data; name="photo"; filename="a.png"\r\n\r\n`),
      png,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]),
  );

export async function exchange(
  serverUrl: string,
  { method, path, headers, json, withPhoto }: Call,
): Promise<Answer> {
  const body = withPhoto ? await photoForm : JSON.stringify(json);
  const type = withPhoto ? `multipart/form-data; boundary=${BOUNDARY}` : "application/json";
  const allHeaders = body ? { ...headers, "Content-Type": type } : headers;
  const { response, bytes } = await roundTrip(`${serverUrl}/api${path}`, method, allHeaders, body);
  const isImage = response.headers["content-type"]?.startsWith("image/");
  return {
    status: response.statusCode!,
    headers: response.rawHeaders.flatMap((name, index, raw) =>
      index % 2 === 0 && name !== "Date" ? [`${name}: ${raw[index + 1]}`] : [],
    ),
    text: isImage ? createHash("sha256").update(bytes).digest("hex") : bytes.toString(),
  };
}
