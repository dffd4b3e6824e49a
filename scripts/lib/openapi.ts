import { z } from "zod";
import { version } from "@/package.json";
import { ROUTES_BY_TOPIC } from "@/server/routes";
import { isIdParameter, usualStatus, type Route } from "@/server/routes/route";
import { errorReply } from "@/server/routes/schemas/errors";

type Json = Record<string, unknown>;

const BINARY = { type: "string", contentMediaType: "application/octet-stream" };

const pointerTo = (name?: string): string => `#/components/schemas/${name}`;
const jsonContent = (schema: Json): Json => ({ "application/json": { schema } });
const formContent = (field: string): Json => ({
  "multipart/form-data": { schema: { type: "object", properties: { [field]: BINARY }, required: [field] } },
});
const replyContent = (schema: z.ZodType): Json => jsonContent({ $ref: pointerTo(schema.meta()?.id) });

function inputSchema(schema: z.ZodType): z.core.JSONSchema.JSONSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io: "input",
    override: withoutPattern,
  });
  return described;
}

/** The format says the same as zod's long pattern for it. */
function withoutPattern({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
}

function parametersOf({ method, path, query }: Route): Json[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name = ""]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string", format: isIdParameter(name) ? "uuid" : undefined },
  }));
  const inQuery = Object.entries((query && inputSchema(query).properties) ?? {}).map(([name, schema]) => ({
    name,
    in: "query",
    schema,
  }));
  const takesKey = method === "POST" && (!path.startsWith("/auth/") || path === "/auth/sign-up");
  return [...inPath, ...inQuery, ...(takesKey ? [{ $ref: "#/components/parameters/IdempotencyKey" }] : [])];
}

function requestBodyOf({ body, takesPhoto, takesList }: Route): Json | undefined {
  const form = (takesPhoto && formContent("photo")) || (takesList === "or file" && formContent("file"));
  const content = { ...(body && jsonContent(inputSchema(body))), ...form };
  return body || form ? { required: true, content } : undefined;
}

const operationOf = (route: Route, topic: string): Json => ({
  tags: [topic],
  summary: route.summary,
  description: route.forChild && "Also open to a handed-over session, within the child's own list.",
  security: route.needsSession ? undefined : [],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    [usualStatus(route)]: {
      description: "Success",
      content: route.reply ? replyContent(route.reply) : route.givesPhoto && { "image/jpeg": {} },
    },
    default: { description: "A refusal or a failure", content: replyContent(errorReply) },
  },
});

/** The API reference, made from the route table and its schemas. */
export function openApiText(): string {
  const paths: Record<string, Json> = {};
  for (const [topic, routes] of Object.entries(ROUTES_BY_TOPIC)) {
    for (const route of routes) {
      (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] = operationOf(
        route,
        topic,
      );
    }
  }
  const { schemas } = z.toJSONSchema(z.globalRegistry, { uri: pointerTo, override: withoutPattern });
  const document = {
    openapi: "3.1.0",
    info: { title: "Gift List", version, description: "The conventions and error codes are in api.md." },
    servers: [{ url: "/api" }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      parameters: {
        IdempotencyKey: { name: "Idempotency-Key", in: "header", schema: { type: "string", maxLength: 255 } },
      },
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([name, { $id: _id, $schema: _dialect, ...schema }]) => [name, schema]),
      ),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
