import { afterAll, beforeEach, expect, test, vi } from "vitest";

import createAppConfig from "../../app.config";
import { createWidget } from "../../device/widget";
import { File, removeFileSystem, resetFileSystem } from "./doubles/expoFileSystem";
import { resetWidgets, widgetStorage } from "./doubles/expoWidgets";

vi.mock("expo-file-system", () => import("./doubles/expoFileSystem"));
vi.mock("expo-widgets", () => import("./doubles/expoWidgets"));
// Babel compiles the layout to a string. tests/native evaluates the real one.
vi.mock("../../device/MemoryWidget", () => ({ MemoryWidget: "function(){}" }));

beforeEach(() => {
  resetFileSystem();
  resetWidgets();
});
afterAll(removeFileSystem);

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const MEMORY = {
  kind: "memory",
  imageName: "photo.jpg",
  title: "2021",
  subtitle: "6 years ago",
  accessibilityLabel: "Photo from 8 January 2021, 6 years ago",
  url: "perennial:///memory/photo?date=2027-01-08",
} as const;

test("the widget is registered under the name in the app config", () => {
  createWidget();
  const [, options] = createAppConfig().plugins!.find(([name]) => name === "expo-widgets")!;
  expect([...widgetStorage.keys()]).toEqual([options.widgets[0].name]);
});

test("a memory entry refers to its image in the App Group", async () => {
  const widget = createWidget()!;
  await widget.saveImage("photo.jpg", JPEG_BYTES);
  await widget.setTimeline([{ startsAt: 1000, content: MEMORY }]);
  const { imageUri } = widgetStorage.get("MemoryWidget")!.timeline[0].props.memory;
  expect(imageUri).toContain("/AppGroup/");
  expect(await new File(imageUri).bytes()).toEqual(JPEG_BYTES);
});

test("a message entry has only values that UserDefaults accepts", async () => {
  const content = { kind: "message", message: "Nothing from this day yet" } as const;
  await createWidget()!.setTimeline([{ startsAt: 1000, content }]);
  expect(widgetStorage.get("MemoryWidget")!.timeline).toStrictEqual([
    { date: new Date(1000), props: { message: "Nothing from this day yet" } },
  ]);
});

test("a deleted image is no longer listed", async () => {
  const widget = createWidget()!;
  await widget.saveImage("kept.jpg", JPEG_BYTES);
  await widget.saveImage("deleted.jpg", JPEG_BYTES);
  await widget.deleteImage("deleted.jpg");
  expect(await widget.listImageNames()).toEqual(["kept.jpg"]);
});

test("a build without the App Group entitlement has no widget", () => {
  resetWidgets({ hasAppGroup: false });
  expect(createWidget()).toBeNull();
});
