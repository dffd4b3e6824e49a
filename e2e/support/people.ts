import { Actor, freshEmail, SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import type { TestServer } from "./server";

export async function addPerson(server: TestServer, name: string): Promise<Actor> {
  const email = freshEmail();
  const { id, token } = await server.addAccount(email, name);
  return new Actor(server.url, id, name, email, SAMPLE_PASSWORD, token);
}
