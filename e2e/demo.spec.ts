import { seedSample } from "@/scripts/demo/seed";
import { expect, test } from "./support";
import { forkServer } from "./support/server";

test("the demo's sample goes into an empty server", async () => {
  // A server of its own, because the sample's addresses are fixed.
  const server = await forkServer();
  try {
    const { maya, rose } = (await seedSample(server.url)).people;
    const { items, ideas } = await maya.listOf(rose);
    expect(items[0]).toMatchObject({
      photoUrl: expect.any(String),
      claim: { claimer: { name: "Uncle Jack" } },
    });
    expect(ideas).toHaveLength(1);
  } finally {
    await server.close();
  }
});
