import { expect, test, vi } from "vitest";

import { createNetwork } from "../../device/network";
import { emitNetworkState } from "./doubles/expoNetwork";

vi.mock("expo-network", () => import("./doubles/expoNetwork"));

test.each([true, false])("isConnected reports %s", async (isConnected) => {
  emitNetworkState(isConnected);
  expect(await createNetwork().isConnected()).toBe(isConnected);
});

test("repeated events with the same state are reported once", () => {
  const changes: boolean[] = [];
  createNetwork().subscribeToChanges((isConnected) => changes.push(isConnected));
  for (const isConnected of [true, true, false, false, true]) emitNetworkState(isConnected);
  expect(changes).toEqual([true, false, true]);
});
