import { expect, test, vi } from "vitest";

import { createSharing } from "../../device/sharing";
import { shareRequests } from "../device/doubles/expoSharing";

vi.mock("expo-sharing", () => import("../device/doubles/expoSharing"));

test("the file is offered as a JPEG", async () => {
  await createSharing().shareJpeg({ uri: "file:///cache/share/1.jpg", fileName: "1.jpg" });
  expect(shareRequests).toEqual([
    { url: "file:///cache/share/1.jpg", options: { mimeType: "image/jpeg", UTI: "public.jpeg" } },
  ]);
});
