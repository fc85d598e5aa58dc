import type { Locator, Page } from "@playwright/test";
import { expect } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getPrints(scope: Page | Locator) {
  return scope.getByRole("button", { name: /^Photo from/ });
}

export function getYearGroup(page: Page, year: number) {
  return page.getByRole("group", { name: `Memories from ${year}` });
}

export function getViewer(page: Page) {
  return page.getByRole("dialog", { name: "Memory" });
}

/** Recycled list cells are not in document order, so this sorts by position on the screen. */
export function listLabelsInScreenOrder(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
      .sort((first, second) => first.box.x - second.box.x || first.box.y - second.box.y)
      .map(({ label }) => label),
  );
}

export async function expectYears(page: Page, years: number[]) {
  const groups = page.getByRole("group", { name: /^Memories from/ });
  await expect
    .poll(() => listLabelsInScreenOrder(groups))
    .toEqual(years.map((year) => `Memories from ${year}`));
}

export async function expectImageDecoded(container: Locator) {
  const image = container.locator("img").first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export async function openFilterSettings(page: Page) {
  await getButton(page, "Settings").click();
  await getButton(page, /^Filter/).click();
}

export async function leaveFilterSettings(page: Page) {
  await getButton(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await getButton(page, "Back").click();
}

export async function selectStrictness(page: Page, name: string) {
  await openFilterSettings(page);
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("radio", { name })).toBeChecked();
  await leaveFilterSettings(page);
}

type Point = { x: number; y: number };

/** Moves one finger along each of `paths` at the same time. */
export async function dragFingers(page: Page, paths: [start: Point, end: Point][]) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
