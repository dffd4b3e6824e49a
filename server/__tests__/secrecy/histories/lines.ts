import { ROUTE_TABLE } from "../../../routes";
import type { Label, Step } from "../model/state";

/** A step as a test writes it out, such as `["@bo", "DELETE /items/@boots/claim"]`. */
export type Line = [actor: Label, request: string, body?: unknown, creates?: Label];

export function stepOf([actor, request, body, creates]: Line): Step {
  const [address, query] = request.split("?");
  for (const { name: route } of ROUTE_TABLE) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>@[\\w.]+)")}$`).exec(address);
    if (match) return { number: 0, actor, route, params: { ...match.groups }, query, body, creates };
  }
  throw new Error(`There is no route for ${request}`);
}
