/** The phone's settings. `firstWeekday` is 1 for Sunday on both platforms. */
export const calendarSettings = { timeZone: "UTC", uses24hourClock: true, firstWeekday: 1 };

export function getCalendars() {
  return [{ calendar: "gregory", ...calendarSettings }];
}
