import fc from "fast-check";
import { expect, test } from "vitest";

import { crashReportSchema, MAX_STACK_FRAME_COUNT } from "../../api/crashes";
import { createCrashReport } from "../../src/errors/createCrashReport";

const VERSIONS = { appVersion: "1.0.0", osName: "iOS", osVersion: "18.2" };
const HERMES_FRAME =
  "    at loadDay (address at /var/containers/Bundle/Application/6F1C2A9E/Perennial.app/main.jsbundle:1:52311)";
const PARSED_FRAME = { functionName: "loadDay", line: 1, column: 52311 };

function createError(message: string, frames = [HERMES_FRAME]) {
  const error = new TypeError(message);
  error.stack = [String(error), ...frames].join("\n");
  return error;
}

test("a message with a photo's path and coordinates gives a report with neither", () => {
  const error = createError("Cannot read /DCIM/100APPLE/IMG_0042.HEIC at 38.7223, -9.1393");
  expect(createCrashReport(error, VERSIONS)).toEqual({
    errorType: "TypeError",
    frames: [PARSED_FRAME],
    ...VERSIONS,
  });
});

test("a line of the message that looks like a frame is not reported", () => {
  const error = createError("Decoding failed\n    at IMG_0042.HEIC (Lisbon:387223:91393)");
  expect(createCrashReport(error, VERSIONS).frames).toEqual([PARSED_FRAME]);
});

test("no frame is reported if the message no longer matches the stack", () => {
  const error = createError("Decoding failed\n    at IMG_0042.HEIC (Lisbon:387223:91393)");
  error.message = "Replaced";
  expect(createCrashReport(error, VERSIONS).frames).toEqual([]);
});

test("the report does not depend on the message", () => {
  const line = fc.oneof(
    fc.string(),
    fc.constant("    at secret (file:38:9)"),
    fc.constant("TypeError"),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const report = createCrashReport(createError(lines.join("\n")), VERSIONS);
      expect(report).toEqual(createCrashReport(createError(""), VERSIONS));
    }),
    { seed: 1 },
  );
});

test.each([
  ["an anonymous V8 frame", "    at http://localhost:8081/index.js:12:34", null],
  ["an async V8 frame", "    at async loadDay (http://localhost:8081/index.js:12:34)", "loadDay"],
  ["a function that is named after a path", "    at /DCIM/IMG_1.jpg (index.bundle:12:34)", null],
])("%s keeps its position and loses its location", (_description, frame, functionName) => {
  const { frames } = createCrashReport(createError("Failed", [frame]), VERSIONS);
  expect(frames).toEqual([{ functionName, line: 12, column: 34 }]);
});

test("the engine's own stack names the function that created the error", () => {
  function renderPrint() {
    return new RangeError("/DCIM/IMG_1.jpg");
  }
  expect(createCrashReport(renderPrint(), VERSIONS).frames[0].functionName).toBe("renderPrint");
});

test("a deep stack is truncated to the API's limit", () => {
  const error = createError("Overflow", Array(200).fill(HERMES_FRAME));
  const report = crashReportSchema.parse(createCrashReport(error, VERSIONS));
  expect(report.frames).toHaveLength(MAX_STACK_FRAME_COUNT);
});

test("an error name that is not an identifier is not reported", () => {
  const error = Object.assign(new Error("Failed"), { name: "/DCIM/IMG_1.jpg" });
  expect(createCrashReport(error, VERSIONS).errorType).toBe("UnknownError");
});

test.each([["/DCIM/IMG_1.jpg"], [null], [{ name: "Lisbon", stack: HERMES_FRAME }]])(
  "the thrown value %j gives only the versions",
  (thrownValue) => {
    expect(createCrashReport(thrownValue, VERSIONS)).toEqual({
      errorType: "UnknownError",
      frames: [],
      ...VERSIONS,
    });
  },
);
