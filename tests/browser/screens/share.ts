import type { Page } from "@playwright/test";

import { getButton } from "./today";

/** Presses a share button, and returns the path of the file that the stand-in saved. */
export async function downloadSharedFile(page: Page, buttonName: "Share" | "Share photo") {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return download.path();
}
