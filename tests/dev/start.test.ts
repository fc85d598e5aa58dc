import { expect, test } from "vitest";

import { runScript } from "./runScript";

test.each([
  [{ PORT: "eighty" }, "PORT must be an integer"],
  [{ PORT: "0", PHOTOS: "missing-directory" }, "PHOTOS does not exist"],
])("the dev command rejects %j", (env, expectedMessage) => {
  expect(runScript("dev/start.ts", [], env)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(expectedMessage),
  });
});
