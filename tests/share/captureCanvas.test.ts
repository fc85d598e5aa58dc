import { expect, test, vi } from "vitest";

import { captureCanvas } from "../../src/share/captureCanvas";
import { setPhone } from "../device/doubles/phone";

const { captureRef } = vi.hoisted(() => ({ captureRef: vi.fn(async () => "/9j/") }));

vi.mock("react-native-view-shot", () => ({ captureRef }));
vi.mock("react-native", async () => ({
  ...(await import("../device/doubles/reactNative")),
  PixelRatio: { get: () => 3 },
}));

test.each([
  { os: "ios", unit: "points", width: 360, height: 640 },
  { os: "android", unit: "pixels", width: 1080, height: 1920 },
] as const)("at density 3, $os gets the size in $unit", async ({ os, width, height }) => {
  setPhone(os);
  const canvasRef = { current: null };
  await captureCanvas(canvasRef);
  expect(captureRef).toHaveBeenLastCalledWith(
    canvasRef,
    expect.objectContaining({ width, height }),
  );
});
