import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { screen, waitFor } from "@testing-library/react-native";
import { mapValues } from "es-toolkit";

import { MemoryWidget } from "../../device/MemoryWidget";
import { DARK_COLORS, LIGHT_COLORS } from "../../src/styles/theme";
import { widgetStorage } from "../device/doubles/expoWidgets";
import { addPhoto, launchApp } from "./support/launchApp";

interface LayoutNode {
  type: string;
  props: Record<string, any>;
}

const MEMORY = {
  imageUri: "file:///group/photo.jpg",
  title: "2021",
  subtitle: "6 years ago",
  accessibilityLabel: "Photo from 8 January 2021, 6 years ago",
  url: "perennial:///open?id=photo&date=2027-01-08",
};

function flattenNodes(node: LayoutNode): LayoutNode[] {
  const children = [node.props.children].flat().filter((child) => child?.type);
  return [node, ...children.flatMap(flattenNodes)];
}

/** Like the widget extension, evaluates the compiled source with only @expo/ui's names in scope. */
function evaluateLayout(props: object, widgetFamily: string, colorScheme = "light") {
  const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps });
  const layout = runInNewContext(`(${MemoryWidget})`, {
    ...mapValues({ ...swiftUi }, (_view, name) => name),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  });
  return flattenNodes(layout(props, { widgetFamily, colorScheme }));
}

function listTexts(nodes: LayoutNode[]) {
  return nodes.filter(({ type }) => type === "Text").map(({ props }) => props.children);
}

describe.each(["systemSmall", "systemMedium", "systemLarge"])("the %s layout", (family) => {
  test("shows a memory's image and year", () => {
    const nodes = evaluateLayout({ memory: MEMORY }, family);
    expect(nodes.find(({ type }) => type === "Image")?.props.uiImage).toBe(MEMORY.imageUri);
    expect(listTexts(nodes)).toContain("2021");
  });

  test("links to the memory", () => {
    const [root] = evaluateLayout({ memory: MEMORY }, family);
    expect(root.props.modifiers).toContainEqual(modifiers.widgetURL(MEMORY.url));
  });

  test("shows a message without an image", () => {
    const nodes = evaluateLayout({ message: "Nothing from this day yet" }, family);
    expect(nodes.map(({ type }) => type)).not.toContain("Image");
    expect(listTexts(nodes)).toEqual(["Nothing from this day yet"]);
  });

  test("has text before any timeline is set", () => {
    expect(listTexts(evaluateLayout({}, family))).toEqual([
      "Your photos from this day, every morning",
    ]);
  });
});

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s background is the theme's page color", (colorScheme, colors) => {
  const [root] = evaluateLayout({}, "systemSmall", colorScheme);
  expect(root.props.modifiers).toContainEqual(modifiers.containerBackground(colors.page, "widget"));
});

test("the link that the app publishes opens that memory at the next launch", async () => {
  await addPhoto("a.jpg", "2021-01-08T10:00:00Z");
  await launchApp();
  const getPublishedMemory = () => widgetStorage.get("MemoryWidget")?.timeline[0]?.props.memory;
  await waitFor(() => expect(getPublishedMemory()).toBeDefined());
  await screen.unmountAsync();

  await launchApp(getPublishedMemory().url);
  expect(await screen.findByRole("heading", { name: "6 years ago" })).toBeOnTheScreen();
});
