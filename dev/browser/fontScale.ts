import type { TextProps } from "react-native";
import { Dimensions } from "react-native";

// react-native-web gives every outermost Text the attribute dir="auto".
const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span, input, textarea)';

const SCALED_TEXT_RULE = `${TEXT_SELECTOR} {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

// react-native-web drops the scaling props before the DOM, so only React's tree has them.
function findMaxScale(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith("__reactFiber")) ?? [];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length.endsWith("px") ? `${Number.parseFloat(length) * scale}px` : length;
}

function scaleTextElements(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const measurements = Array.from(
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, findMaxScale(element));
    element.style.setProperty("--scaled-font-size", scaleLength(fontSize, scale));
    element.style.setProperty("--scaled-line-height", scaleLength(lineHeight, scale));
  }
  styleSheet.disabled = false;
}

/** Emulates the system text size, which react-native-web does not implement. Call before rendering. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const overrideDimensions = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  overrideDimensions();
  Dimensions.addEventListener("change", overrideDimensions);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(() => scaleTextElements(styleSheet, fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["class"],
  });
}
