import { registerSubscriber } from "../support/keepServer";
import { getDialogButton, setSubscriptionState, signInFromToday } from "./screens/keep";
import { getButton, getPrints } from "./screens/today";
import { expectNoAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const photos = [{ fileName: "a.jpg", takenAt: "2023-01-08T10:00:00Z" }];

async function expectAccessibleState(page, visibleText: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await expectNoAccessibilityViolations(page);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test("the offer and the account form pass axe", async ({ page, phone }) => {
      await phone.launchApp({ path: "/keep" });
      await expectAccessibleState(page, "$19.99 a year");
      await getButton(page, "Sign in").click();
      await expectAccessibleState(page, "Enter your password.");
      await setSubscriptionState(page, "active");
      await expectAccessibleState(page, "You’re subscribed");
    });

    test("a subscriber's screens and dialogs pass axe", async ({ page, phone, keepServer }) => {
      await phone.launchApp({ photos });
      await signInFromToday(page, await registerSubscriber(keepServer.url));
      await getPrints(page).click();
      await getButton(page, "Delete original").click();
      await expectAccessibleState(page, "Live Photo motion");
      await getDialogButton(page, "Delete the original?", "Delete original").click();
      await expectAccessibleState(page, "Shown from your kept copy.");

      await phone.relaunchApp("/keep");
      await expectAccessibleState(page, "Up to date");
      await getButton(page, "Sign out").click();
      await expectAccessibleState(page, "Sign out?");
      await getButton(page, "Cancel").click();
      await getButton(page, "Delete account").click();
      await expectAccessibleState(page, "1 memory exists only as a copy");

      keepServer.setFaults({ failure: "unauthorized" });
      await phone.relaunchApp("/keep");
      await expectAccessibleState(page, "Please sign in again");
    });
  });
}
