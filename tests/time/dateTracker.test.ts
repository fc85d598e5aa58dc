import { describe, expect, it } from "vitest";

import { HOUR_MS, MINUTE_MS } from "../../src/time/calendarDate";
import { selectViewedDate, setBrowsedDate } from "../../src/time/dateSlice";
import { createScriptedApp } from "../support/scriptedApp";

async function browseThenResumeAfter(durationMs: number) {
  const app = await createScriptedApp();
  app.startServices();
  app.services.store.dispatch(setBrowsedDate("2027-01-03"));
  app.ports.system.setForeground(false);
  app.ports.clock.advanceTime(durationMs);
  app.ports.system.setForeground(true);
  return selectViewedDate(app.services.store.getState());
}

describe("the current date", () => {
  it("rolls over at local midnight", async () => {
    const app = await createScriptedApp({
      now: "2027-09-30T23:59:30+09:00",
      timeZone: "Asia/Tokyo",
    });
    app.startServices();
    app.ports.clock.advanceTime(29_999);
    expect(app.getToday()).toBe("2027-09-30");
    app.ports.clock.advanceTime(1);
    expect(app.getToday()).toBe("2027-10-01");
  });

  it("follows a zone change on resume", async () => {
    const app = await createScriptedApp({ now: "2027-01-08T20:00:00Z" });
    app.startServices();
    app.ports.system.setForeground(false);
    app.ports.clock.setTimeZone("Asia/Tokyo");
    app.ports.system.setForeground(true);
    expect(app.getToday()).toBe("2027-01-09");
  });

  it("returns to today after an hour in the background", async () => {
    expect(await browseThenResumeAfter(HOUR_MS)).toBe("2027-01-08");
  });

  it("keeps the browsed day after a minute in the background", async () => {
    expect(await browseThenResumeAfter(MINUTE_MS)).toBe("2027-01-03");
  });
});
