import { describe, expect, test } from "vitest";

import { CRASH_REPORT } from "../support/crashReport";
import type { Fixture } from "../support/fixture";

const [FRAME] = CRASH_REPORT.frames;

export function describeCrashes(fixture: Fixture) {
  function postReport(values: object = {}) {
    return fixture.createClient().post("/crashes", { ...CRASH_REPORT, ...values });
  }

  describe("crash reports", () => {
    test("a report needs no account", async () => {
      expect((await postReport()).status).toBe(204);
    });

    test.each([
      ["a message", { message: "Cannot open IMG_1.jpg" }],
      ["a message in the type", { errorType: "Error: cannot open IMG_1.jpg" }],
      ["a file in a frame", { frames: [{ ...FRAME, file: "/var/mobile/main.jsbundle" }] }],
      ["a path as a function name", { frames: [{ ...FRAME, functionName: "/DCIM/IMG_1.jpg" }] }],
      ["51 frames", { frames: Array(51).fill(FRAME) }],
    ])("a report with %s is rejected", async (_name, values) => {
      expect((await postReport(values)).code).toBe("invalid_request");
    });

    test("a report over 16 KiB is rejected", async () => {
      expect(await postReport({ osName: "x".repeat(17_000) })).toMatchObject({
        status: 413,
        code: "request_too_large",
      });
    });
  });
}
