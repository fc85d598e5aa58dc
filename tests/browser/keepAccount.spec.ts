import { registerAccount } from "../support/keepServer";
import {
  fillCredentials,
  getDialogButton,
  getStatistic,
  openKeep,
  setPaymentResult,
  setSubscriptionState,
  signIn,
} from "./screens/keep";
import { expectImageDecoded, getButton, getPrints } from "./screens/today";
import { expect, test } from "./support/fixtures";

const CREDENTIALS = { email: "new@example.com", password: "a long password" };
const photos = [{ fileName: "a.jpg", takenAt: "2023-01-08T10:00:00Z" }];

async function subscribeAndRegister({ page, phone }) {
  await phone.launchApp({ photos });
  await expectImageDecoded(getPrints(page));
  await openKeep(page);
  await getButton(page, "Subscribe").click();
  await fillCredentials(page, CREDENTIALS);
  await getButton(page, "Create account").click();
  await expect(getStatistic(page, "1 copy kept")).toBeVisible();
}

test("the offer states the copies' size, the store's price and the renewal terms", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ path: "/keep" });
  for (const text of ["1600 pixels", "$19.99 a year", "Renews every year"])
    await expect(page.getByText(text)).toBeVisible();
});

for (const [result, expectedText] of [
  ["cancelled", "Purchase cancelled"],
  ["pending", "Your payment is pending"],
  ["failed", "The purchase didn’t go through"],
] as const) {
  test(`a ${result} purchase says so`, async ({ page, phone }) => {
    await phone.launchApp({ path: "/keep" });
    await setPaymentResult(page, result);
    await getButton(page, "Subscribe").click();
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test("Restore says if there is nothing to restore", async ({ page, phone }) => {
  await phone.launchApp({ path: "/keep" });
  await getButton(page, "Restore").click();
  await expect(page.getByText("No subscription to restore")).toBeVisible();
});

test("a purchase survives a kill before sign-in", async ({ page, phone }) => {
  await phone.launchApp({ path: "/keep" });
  await getButton(page, "Subscribe").click();
  await expect(page.getByText("You’re subscribed")).toBeVisible();
  await phone.relaunchApp("/keep");
  await fillCredentials(page, CREDENTIALS);
  await getButton(page, "Create account").click();
  await expect(page.getByText(/^Paid until/)).toBeVisible();
});

test("expiry offers renewal and withdraws Delete original", async ({ page, phone }) => {
  await subscribeAndRegister({ page, phone });
  await setSubscriptionState(page, "expired");
  await expect(getButton(page, "Renew")).toBeVisible();
  await getButton(page, "Back").click();
  await getPrints(page).click();
  await expect(page.getByText("A copy is kept.")).toBeVisible();
  await expect(getButton(page, "Delete original")).toHaveCount(0);
});

test("registration shows each field's error and keeps the typed text", async ({ page, phone }) => {
  await phone.launchApp({ path: "/keep" });
  await getButton(page, "Create an account").click();
  await fillCredentials(page, { email: "not an address", password: "short" });
  await getButton(page, "Create account").click();
  await expect(page.getByText("Enter an email address")).toBeVisible();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("not an address");
});

test("a wrong password is explained", async ({ page, phone, keepServer }) => {
  const { email } = await registerAccount(keepServer.url);
  await phone.launchApp({ path: "/keep" });
  await fillCredentials(page, { email, password: "wrong password" });
  await getButton(page, "Sign in").click();
  await expect(page.getByText("That email and password don’t match.")).toBeVisible();
});

test("Forgot password mails a link", async ({ page, phone, keepServer }) => {
  const { email } = await registerAccount(keepServer.url);
  await phone.launchApp({ path: "/keep" });
  await fillCredentials(page, { email, password: "" });
  await getButton(page, "Forgot password").click();
  await expect(page.getByText("is on its way")).toBeVisible();
  await expect.poll(() => keepServer.sentMail).toMatchObject([{ to: email }]);
});

test("signing out lasts across a relaunch", async ({ page, phone, keepServer }) => {
  await phone.launchApp({ path: "/keep" });
  await signIn(page, await registerAccount(keepServer.url));
  await getButton(page, "Sign out").click();
  await getDialogButton(page, "Sign out?", "Sign out").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await phone.relaunchApp("/keep");
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("");
});
