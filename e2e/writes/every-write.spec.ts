// Puts every write of the app through four trials. To add one, add an entry to its topic's file; see write.ts.
import { expect, test } from "../support";
import { ACCOUNT_WRITES } from "./account";
import { CHILD_LINK_WRITES } from "./child-links";
import { CLAIM_WRITES } from "./claims";
import { FAMILY_WRITES } from "./family";
import { GIFT_WRITES } from "./gifts";
import { GROUP_WRITES } from "./groups";
import { HAND_OVER_WRITES } from "./hand-over";
import { IMPORT_WRITES } from "./imports";
import { Line, WRITE_ROUTES } from "./line";
import { NEWS_WRITES } from "./news";
import { arrive, doubleTapAfterEdit, failureAfterLeaving, lostReplyThenRetry, type Pass } from "./trials";
import { WISH_WRITES } from "./wishes";

const WRITES = [
  ...WISH_WRITES,
  ...IMPORT_WRITES,
  ...CLAIM_WRITES,
  ...GIFT_WRITES,
  ...GROUP_WRITES,
  ...FAMILY_WRITES,
  ...CHILD_LINK_WRITES,
  ...NEWS_WRITES,
  ...ACCOUNT_WRITES,
  ...HAND_OVER_WRITES,
];

test("every write of the route table is in this suite", () => {
  expect(WRITE_ROUTES.filter((name) => !WRITES.some(({ route }) => route === name))).toEqual([]);
});

for (const { route, name, stage, exempt = {} } of WRITES) {
  if (!stage) continue;
  test(`${route}: ${name}`, async ({ borrowTab, person, mailTo, allowFailure, server }) => {
    // What the trials bring about, and the refusals that a repeat may meet.
    for (const failure of ["network", 400, 401, 403, 404, 500] as const) allowFailure(failure, "/api/");
    const page = await borrowTab({ reducedMotion: "reduce" });
    const line = new Line(page, route);

    async function begin(): Promise<Pass> {
      const [ann, bo] = await Promise.all([person("Ann"), person("Bo")]);
      const scene = await stage!({
        page,
        ann,
        bo,
        group: await ann.createGroup("Family", [bo]),
        person,
        mailTo,
        ageClaim: server.ageClaim,
      });
      expect(
        scene.meanwhile ?? exempt.editMeanwhile,
        "someone else's edit, or why there is none",
      ).toBeDefined();
      const pass = { page, line, route, scene, who: scene.as === undefined ? ann : scene.as };
      await arrive(pass);
      return pass;
    }

    // A failure changes nothing, so the next two trials go on in the same scene.
    const pass = await begin();
    if (!exempt.failureAfterLeaving)
      await test.step("a failure after leaving", () => failureAfterLeaving(pass));
    await test.step("a double tap, after someone else's edit", () =>
      doubleTapAfterEdit(pass, exempt.doubleTap ? 1 : 2));
    if (!exempt.lostReply)
      await test.step("a lost reply, and a retry", async () => lostReplyThenRetry(await begin()));
  });
}
