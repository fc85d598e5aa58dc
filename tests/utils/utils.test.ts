import { delay } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import { createCoalescedTask } from "../../src/utils/coalescedTask";
import { formatByteCount } from "../../src/utils/formatQuantity";

describe("createCoalescedTask", () => {
  it("runs once more for all requests made during a run", async () => {
    const task = vi.fn(() => delay(1));
    const requestRun = createCoalescedTask(task);
    const firstRun = requestRun();
    await Promise.resolve();
    await Promise.all([firstRun, requestRun(), requestRun(), requestRun()]);
    expect(task).toHaveBeenCalledTimes(2);
  });

  it("runs again after a failure", async () => {
    const requestRun = createCoalescedTask(vi.fn().mockRejectedValueOnce(new Error("Failed")));
    await expect(requestRun()).rejects.toThrow("Failed");
    await expect(requestRun()).resolves.toBeUndefined();
  });
});

describe("formatByteCount", () => {
  it.each([
    [0, "0 KB"],
    [412_000, "412 KB"],
    [999_999, "1.0 MB"],
    [250_000_000, "250 MB"],
    [4_300_000_000, "4.3 GB"],
  ])("formats %d as %s", (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
  });
});
