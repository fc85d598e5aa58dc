import { expect, test } from "vitest";

import { shiftReminderTime } from "../../src/reminder/reminderTime";

test.each([
  ["08:00", { hour: -1 }, "07:00"],
  ["23:30", { hour: 1 }, "00:30"],
  ["00:30", { hour: -1 }, "23:30"],
  ["08:00", { minute: -5 }, "08:55"],
  ["08:55", { minute: 5 }, "08:00"],
  ["12:15", { hour: 12 }, "00:15"],
])("%s shifted by %j is %s", (reminderTime, offset, expected) => {
  expect(shiftReminderTime(reminderTime, offset)).toBe(expected);
});
