import type { Page } from "@playwright/test";

import { crashReportSchema } from "../../api/crashes";
import { getButton } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const PRIVATE_MESSAGE = "Cannot read /DCIM/100APPLE/IMG_0042.HEIC at 38.7223, -9.1393";

function getCrashHeading(page: Page) {
  return page.getByRole("heading", { name: "Something went wrong" });
}

/** The calendar reads the first weekday while it renders. */
async function crashCalendar(page: Page) {
  await page.evaluate((message) => {
    window.simulatedPhone.ports.clock.getFirstWeekday = () => {
      throw new RangeError(message);
    };
  }, PRIVATE_MESSAGE);
  await getButton(page, "Today, 8 January 2027").click();
  await expect(getCrashHeading(page)).toBeVisible();
}

test.describe("after a route has crashed", () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launchApp();
    await crashCalendar(page);
  });

  test("the report holds neither the photo's path nor its coordinates", async ({ page }) => {
    const [response] = await Promise.all([
      page.waitForResponse("**/crashes"),
      getButton(page, "Send report").click(),
    ]);
    await expect(page.getByText("Report sent")).toBeVisible();

    const report = crashReportSchema.parse(response.request().postDataJSON());
    expect(report.errorType).toBe("RangeError");
    expect(report.frames).not.toEqual([]);
    expect(JSON.stringify(report)).not.toMatch(/DCIM|IMG_0042|38\.7|9\.13/);
  });

  test("Try again renders the route again", async ({ page }) => {
    await page.evaluate(() => {
      window.simulatedPhone.ports.clock.getFirstWeekday = () => 1;
    });
    await getButton(page, "Try again").click();
    await expect(getButton(page, /^5 January 2027/)).toBeVisible();
  });

  test("Go back returns to Today without sending a report", async ({ page }) => {
    await getButton(page, "Go back").click();
    await expect(getCrashHeading(page)).toBeHidden();
    const requests = await page.requests();
    expect(requests.filter((request) => request.url().endsWith("/crashes"))).toEqual([]);
  });

  test("a report that failed offline can be sent again", async ({ page, phone }) => {
    await phone.setConnected(false);
    await getButton(page, "Send report").click();
    await expect(page.getByText("The report wasn’t sent")).toBeVisible();
    await phone.setConnected(true);
    await getButton(page, "Send report").click();
    await expect(page.getByText("Report sent")).toBeVisible();
  });

  for (const colorScheme of ["light", "dark"] as const) {
    test(`the screen is accessible in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await expectNoAccessibilityViolations(page);
    });
  }
});

test("a failed start can be retried", async ({ page, phone }) => {
  // Runs when the dev entry publishes its ports, which is before the app uses them.
  await page.addInitScript(() => {
    Object.defineProperty(window, "simulatedPhone", {
      configurable: true,
      set(value: typeof window.simulatedPhone) {
        Object.defineProperty(window, "simulatedPhone", { value });
        const { openSqlConnection } = value.ports;
        value.ports.openSqlConnection = async () => {
          value.ports.openSqlConnection = openSqlConnection;
          throw new Error("SQLITE_FULL");
        };
      },
    });
  });
  await phone.launchApp();
  await expect(page.getByRole("heading", { name: "Perennial couldn’t start" })).toBeVisible();

  await getButton(page, "Try again").click();

  await expect(getButton(page, "Today, 8 January 2027")).toBeVisible();
});
