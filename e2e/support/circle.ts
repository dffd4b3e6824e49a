import type { Group } from "@shared/api";
import { test as base, type Actor } from ".";

/** One group. Ann owns the list in question, and Bo and Cy give. */
interface Circle {
  ann: Actor;
  bo: Actor;
  cy: Actor;
  group: Group;
  annsList: string;
}

export const test = base.extend<{ circle: Circle }>({
  circle: async ({ person }, provide) => {
    const [ann, bo, cy] = await Promise.all([person("Ann"), person("Bo"), person("Cy")]);
    const group = await ann.createGroup("Family", [bo, cy]);
    await provide({ ann, bo, cy, group, annsList: `/lists/${ann.id}` });
  },
});
