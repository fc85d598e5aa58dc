import { afterEach, expect, test, vi } from "vitest";

import { createControllableClock } from "../../dev/standIns/controllableClock";

afterEach(() => vi.useRealTimers());

test("advanceTime fires each timer at its due time, in order", () => {
  const clock = createControllableClock({ now: 0 });
  const firedAt: number[] = [];
  for (const delayMs of [300, 100, 900])
    clock.startTimer(() => firedAt.push(clock.getNow()), delayMs);
  clock.advanceTime(500);
  expect([...firedAt, clock.getNow()]).toEqual([100, 300, 500]);
});

test("advanceTime fires a timer that another timer started", () => {
  const clock = createControllableClock({ now: 0 });
  const callback = vi.fn();
  clock.startTimer(() => clock.startTimer(callback, 100), 100);
  clock.advanceTime(200);
  expect(callback).toHaveBeenCalledOnce();
});

test("setTime fires an overdue timer at the new time", () => {
  const clock = createControllableClock({ now: 0 });
  const firedAt: number[] = [];
  clock.startTimer(() => firedAt.push(clock.getNow()), 100);
  clock.setTime(5000);
  expect(firedAt).toEqual([5000]);
});

test("a cancelled timer does not fire", () => {
  const clock = createControllableClock({ now: 0 });
  const callback = vi.fn();
  const cancelTimer = clock.startTimer(callback, 100);
  cancelTimer();
  clock.advanceTime(200);
  expect(callback).not.toHaveBeenCalled();
});

test("a running clock adds real time to advanced time", () => {
  vi.useFakeTimers();
  const clock = createControllableClock({ now: 0, isRunning: true });
  const firedAt: number[] = [];
  clock.startTimer(() => firedAt.push(clock.getNow()), 5000);
  clock.advanceTime(4000);
  vi.advanceTimersByTime(1000);
  expect(firedAt).toEqual([5000]);
});

test("the offset changes at the minute of a daylight-saving transition", () => {
  const clock = createControllableClock({ now: 0, timeZone: "Europe/London" });
  const instants = ["2027-10-30T12:00Z", "2027-10-31T00:59Z", "2027-10-31T01:00Z"].map(Date.parse);
  expect(instants.map(clock.getUtcOffsetMinutes)).toEqual([60, 60, 0]);
});
