import type { Locator, Page } from "@playwright/test";
import { expect } from "@playwright/test";

import { copyPageSchema } from "../../../api/copies";
import type { PaymentResult, SubscriptionState } from "../../../dev/keep/switchableBilling";
import { getButton } from "./today";

export function getCloudBadges(scope: Page | Locator) {
  return scope.getByRole("img", { name: "Kept in the cloud", exact: true });
}

export function getStatistic(page: Page, name: string) {
  return page.getByRole("group", { name, exact: true });
}

export function getDialogButton(page: Page, title: string, name: string) {
  return page.getByRole("dialog", { name: title }).getByRole("button", { name, exact: true });
}

export async function openKeep(page: Page) {
  await getButton(page, /^Keep/).click();
}

export async function fillCredentials(page: Page, { email, password }) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: /^Password/ }).fill(password);
}

/** Starts and ends on the Keep screen. */
export async function signIn(page: Page, credentials) {
  await fillCredentials(page, credentials);
  await getButton(page, "Sign in").click();
  await expect(page.getByText("Signed in", { exact: true })).toBeVisible();
}

/** Starts and ends on Today. */
export async function signInFromToday(page: Page, credentials) {
  await openKeep(page);
  await signIn(page, credentials);
  await getButton(page, "Back").click();
}

/** Starts on the detail screen. */
export async function confirmDeleteOriginal(page: Page) {
  await getButton(page, "Delete original").click();
  await getDialogButton(page, "Delete the original?", "Delete original").click();
}

export async function setPaymentResult(page: Page, result: PaymentResult) {
  await page.evaluate(
    (value) => window.simulatedPhone.ports.billing.setPaymentResult(value),
    result,
  );
}

export async function setSubscriptionState(page: Page, state: SubscriptionState) {
  await page.evaluate(
    (value) => window.simulatedPhone.ports.billing.setSubscriptionState(value),
    state,
  );
}

export function fetchAsAccount(url: string, { token }: { token: string }) {
  return fetch(url, { headers: { authorization: `Bearer ${token}` } });
}

export async function listServerCopies(serverUrl: string, account: { token: string }) {
  const response = await fetchAsAccount(`${serverUrl}/copies`, account);
  return copyPageSchema.parse(await response.json()).copies;
}
