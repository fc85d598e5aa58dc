import { describe, expect, it, vi } from "vitest";

import { buildMute, selectDraftDate, setDraftMode } from "../../src/settings/muteDraft";
import { createScriptedApp } from "../support/scriptedApp";

const getSettings = (app) => app.services.store.getState().settings;

describe("settings", () => {
  it("persist across a relaunch", async () => {
    const app = await createScriptedApp();
    await app.services.settings.updateSettings({ strictness: "strict", preferPeople: false });
    await app.relaunchApp();
    expect(getSettings(app)).toMatchObject({
      strictness: "strict",
      preferPeople: false,
      collapseBursts: true,
    });
  });

  it("keep their value when the save fails", async () => {
    const app = await createScriptedApp();
    vi.spyOn(await app.ports.openSqlConnection(), "runStatement").mockRejectedValueOnce(
      new Error("SQLITE_FULL"),
    );
    await expect(app.services.settings.updateSettings({ strictness: "strict" })).rejects.toThrow(
      "SQLITE_FULL",
    );
    expect(getSettings(app).strictness).toBe("balanced");
  });

  it("store each of several concurrent mutes once", async () => {
    const app = await createScriptedApp();
    await Promise.all(
      ["01-08", "02-14", "02-14"].map((monthDay) =>
        app.services.settings.setMuted({ kind: "yearly", monthDay }, true),
      ),
    );
    expect(getSettings(app).mutes.map((mute) => mute.monthDay)).toEqual(["01-08", "02-14"]);
  });
});

describe("the mute form", () => {
  const selectDates = (mode, dates) => dates.reduce(selectDraftDate, { mode, dates: [] });

  it("orders a range that was chosen backwards", () => {
    expect(buildMute(selectDates("range", ["2022-03-09", "2021-12-01"]))).toEqual({
      kind: "range",
      firstDate: "2021-12-01",
      lastDate: "2022-03-09",
    });
  });

  it("starts a new range on the third date", () => {
    expect(buildMute(selectDates("range", ["2022-03-01", "2022-03-09", "2022-04-01"]))).toBeNull();
  });

  it("keeps the first date when the mode changes", () => {
    expect(
      buildMute(setDraftMode(selectDates("range", ["2022-03-01", "2022-03-09"]), "yearly")),
    ).toEqual({ kind: "yearly", monthDay: "03-01" });
  });
});
