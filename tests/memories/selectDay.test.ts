import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";

import { summarizeLeftOut } from "../../src/memories/leftOut/leftOutSummary";
import { listMemories, selectDay } from "../../src/memories/rules/selectDay";
import { DEFAULT_FILTER_SETTINGS } from "../../src/settings/settings";
import { computeSceneSignature, createAsset, createScores } from "../support/assets";

const TODAY = "2027-01-08";
const NOON = "2022-01-08T12:00:00Z";
const IMPORT_SOURCE = { kind: "import", mediaPath: "documents/imports/photo.jpg" } as const;

let signature: string;
beforeAll(async () => {
  signature = await computeSceneSignature(1);
});

function createPhoto(id: string, scores = {}, overrides = {}) {
  return createAsset(id, NOON, { scores: createScores(scores), ...overrides });
}

function selectToday(assets, filter = {}) {
  return selectDay(TODAY, assets, { ...DEFAULT_FILTER_SETTINGS, ...filter });
}

function listShownIds(assets, filter = {}) {
  return listMemories(selectToday(assets, filter)).map(({ asset }) => asset.id);
}

function getReasons(assets, filter = {}) {
  return Object.fromEntries(
    selectToday(assets, filter).exclusions.map(({ asset, reason }) => [asset.id, reason]),
  );
}

describe("year groups", () => {
  it("puts the newest year first", () => {
    const assets = [2021, 1965, 2023].map((year) =>
      createAsset(String(year), `${year}-01-08T12:00:00Z`),
    );
    expect(selectToday(assets).groups.map((group) => group.year)).toEqual([2023, 2021, 1965]);
  });
});

describe("exclusion order", () => {
  it("reports hidden before screenshot", () => {
    expect(getReasons([createPhoto("a", {}, { isHidden: true, isScreenshot: true })])).toEqual({
      a: "hidden",
    });
  });

  it("reports screenshot before clutter", () => {
    expect(getReasons([createPhoto("a", { docScore: 1 }, { isScreenshot: true })])).toEqual({
      a: "screenshot",
    });
  });

  it("collapses a burst before classifying its pick as clutter", () => {
    const frames = [
      createPhoto("pick", { qualityScore: 0.9, docScore: 0.9 }, { burstId: "b" }),
      createPhoto("other", {}, { burstId: "b" }),
    ];
    expect(getReasons(frames)).toEqual({ pick: "clutter", other: "burst" });
  });
});

describe.each([
  ["relaxed", 0.85],
  ["balanced", 0.7],
  ["strict", 0.5],
])("strictness %s", (strictness, threshold) => {
  it.each(["docScore", "screenScore"])(`excludes a %s from ${threshold} up`, (scoreName) => {
    const assets = [
      createPhoto("at", { [scoreName]: threshold }),
      createPhoto("below", { [scoreName]: threshold - 0.001 }),
    ];
    expect(listShownIds(assets, { strictness })).toEqual(["below"]);
  });
});

describe("clutter", () => {
  it("acceptance check 4: a docScore of 0.75 shows under Relaxed and not under Balanced", () => {
    const assets = [createPhoto("receipt", { docScore: 0.75 })];
    expect(listShownIds(assets, { strictness: "relaxed" })).toEqual(["receipt"]);
    expect(listShownIds(assets, { strictness: "balanced" })).toEqual([]);
  });

  it("shows a photo that is marked as a memory", () => {
    expect(
      listShownIds([createPhoto("drawing", { docScore: 1 }, { isMarkedAsMemory: true })]),
    ).toEqual(["drawing"]);
  });
});

describe("unscored photos", () => {
  it("excludes a photo until it is scored", () => {
    expect(getReasons([createAsset("a", NOON, { scores: null })])).toEqual({ a: "pending" });
  });

  it("shows an unreadable photo after the scored ones", () => {
    const assets = [
      createAsset("a", NOON, { scores: null, hasScoringFailed: true }),
      createPhoto("b"),
    ];
    expect(listShownIds(assets)).toEqual(["b", "a"]);
  });
});

describe("rank", () => {
  const assets = [
    createPhoto("scene", { qualityScore: 0.9 }),
    createPhoto("face", { qualityScore: 0.5, faceCount: 3 }),
  ];

  it("adds 0.5 for any number of faces", () => {
    expect(listMemories(selectToday(assets)).map(({ asset, rank }) => [asset.id, rank])).toEqual([
      ["face", 1],
      ["scene", 0.9],
    ]);
  });

  it("is quality alone without the preference for people", () => {
    expect(listShownIds(assets, { preferPeople: false })).toEqual(["scene", "face"]);
  });
});

describe("bursts", () => {
  const createFrame = (id, qualityScore, overrides = {}) =>
    createPhoto(id, { qualityScore }, { burstId: "b", ...overrides });

  it("shows the frame with the highest quality", () => {
    expect(
      listShownIds([createFrame("a", 0.4), createFrame("b", 0.8), createFrame("c", 0.6)]),
    ).toEqual(["b"]);
  });

  it("shows every frame when collapsing is off", () => {
    expect(
      listShownIds([createFrame("a", 0.4), createFrame("b", 0.8)], { collapseBursts: false }),
    ).toEqual(["b", "a"]);
  });

  it("shows a marked frame beside the pick", () => {
    expect(
      listShownIds([createFrame("a", 0.4, { isMarkedAsMemory: true }), createFrame("b", 0.8)]),
    ).toEqual(["b", "a"]);
  });

  it("hides a frame that was found after its burst was hidden", () => {
    expect(
      listShownIds([
        createFrame("a", 0.4, { isHidden: true, hidesBurst: true }),
        createFrame("b", 0.8),
      ]),
    ).toEqual([]);
  });

  it("picks among the remaining frames if one frame was hidden on its own", () => {
    expect(
      listShownIds([
        createFrame("a", 0.9, { isHidden: true }),
        createFrame("b", 0.8),
        createFrame("c", 0.1),
      ]),
    ).toEqual(["b"]);
  });
});

describe("duplicates", () => {
  const createImport = () =>
    createAsset("import", "2022-01-08T12:20:00Z", {
      source: IMPORT_SOURCE,
      scores: createScores({ signature }),
    });

  it("shows the library's photo once when an import holds the same picture", () => {
    expect(
      listShownIds([createImport(), createPhoto("library", { signature })], {
        collapseBursts: false,
      }),
    ).toEqual(["library"]);
  });

  it("hides an import of a hidden picture", () => {
    expect(
      listShownIds([createImport(), createPhoto("library", { signature }, { isHidden: true })]),
    ).toEqual([]);
  });

  it("shows one of two library files with the same name, time and picture", () => {
    const assets = ["a", "b"].map((id) =>
      createPhoto(id, { signature }, { fileName: "IMG_1.jpg" }),
    );
    expect(listShownIds(assets, { collapseBursts: false })).toEqual(["a"]);
  });

  it("does not treat identical burst frames as duplicates", () => {
    const assets = ["a", "b"].map((id) => createPhoto(id, { signature }));
    expect(listShownIds(assets, { collapseBursts: false })).toEqual(["a", "b"]);
  });
});

describe("mutes", () => {
  const assets = [2020, 2021, 2022].map((year) =>
    createAsset(String(year), `${year}-01-08T12:00:00Z`),
  );

  it.each([
    [
      "one day",
      { kind: "range", firstDate: "2021-01-08", lastDate: "2021-01-08" },
      ["2022", "2020"],
    ],
    [
      "a range, both ends included",
      { kind: "range", firstDate: "2020-01-08", lastDate: "2021-01-08" },
      ["2022"],
    ],
    [
      "a range between photos",
      { kind: "range", firstDate: "2020-01-09", lastDate: "2021-01-07" },
      ["2022", "2021", "2020"],
    ],
    [
      "a range around today",
      { kind: "range", firstDate: "2027-01-01", lastDate: "2027-01-31" },
      [],
    ],
    ["a date in every year", { kind: "yearly", monthDay: "01-08" }, []],
  ])("applies %s", (_name, mute, expected) => {
    expect(listShownIds(assets, { mutes: [mute] })).toEqual(expected);
  });

  it("mutes 29 February where it shows on 28 February", () => {
    const leapAssets = [
      createAsset("28th", "2024-02-28T10:00:00Z"),
      createAsset("29th", "2024-02-29T10:00:00Z"),
    ];
    const day = selectDay("2027-02-28", leapAssets, {
      ...DEFAULT_FILTER_SETTINGS,
      mutes: [{ kind: "yearly", monthDay: "02-29" }],
    });
    expect(listMemories(day).map(({ asset }) => asset.id)).toEqual(["28th"]);
  });
});

describe("the left-out summary", () => {
  it("counts screenshots without listing them, and omits hidden photos", () => {
    const summary = summarizeLeftOut(
      selectToday([
        createPhoto("receipt", { docScore: 1 }),
        createPhoto("screenshot", {}, { isScreenshot: true }),
        createPhoto("hidden", { docScore: 1 }, { isHidden: true }),
      ]),
    );
    expect(summary).toMatchObject({
      reviewable: [{ asset: { id: "receipt" } }],
      screenshotCount: 1,
      totalCount: 2,
    });
  });
});

describe("any mix of photos", () => {
  const photoFields = fc.record({
    second: fc.nat(20),
    hasSignature: fc.boolean(),
    qualityScore: fc.constantFrom(0.2, 0.5),
    docScore: fc.constantFrom(0, 0, 0.8),
    isImport: fc.boolean(),
    flag: fc.constantFrom("none", "none", "none", "isHidden", "isScreenshot", "isMarkedAsMemory"),
  });
  const assetLists = fc.array(photoFields, { maxLength: 12 }).map((fieldList) =>
    fieldList.map(({ second, hasSignature, qualityScore, docScore, isImport, flag }, index) =>
      createPhoto(
        `photo-${index}`,
        { qualityScore, docScore, signature: hasSignature ? signature : "" },
        {
          takenAt: Date.parse(NOON) + second * 1000,
          [flag]: true,
          ...(isImport && { source: IMPORT_SOURCE }),
        },
      ),
    ),
  );

  it("is shown or excluded exactly once", () => {
    fc.assert(
      fc.property(assetLists, (assets) => {
        const day = selectToday(assets);
        const decidedIds = [...listMemories(day), ...day.exclusions].map(({ asset }) => asset.id);
        expect(decidedIds.sort()).toEqual(assets.map(({ id }) => id).sort());
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it("gives the same memories in any row order", () => {
    fc.assert(
      fc.property(assetLists, (assets) => {
        expect(listShownIds([...assets].reverse())).toEqual(listShownIds(assets));
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
