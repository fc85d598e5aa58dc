import { describe, expect, test } from "vitest";

import { repairMetaText } from "../../src/import/readers/metaMedia";
import { createImage, createMetaMedia, createZip, PARIS, VIDEO } from "./support/exportFiles";
import { importFiles, importZip } from "./support/importApp";

const POSTED = { takenAt: "2021-07-06T09:00:00+00:00", timePrecision: "posted", coordinates: null };
const TAKEN = { takenAt: "2021-07-04T20:30:00+02:00", timePrecision: "exact", coordinates: PARIS };
const mediaFiles = {
  "media/1.jpg": await createImage(1),
  "media/2.webp": await createImage(2, "webp"),
  "media/3.mp4": VIDEO,
};
const firstMedia = createMetaMedia("media/1.jpg");
const secondMedia = createMetaMedia("media/2.webp");

function importIndexes(indexes: Record<string, unknown>) {
  return importZip({ ...indexes, ...mediaFiles });
}

describe("Instagram", () => {
  test.each(["content", "your_instagram_activity/content", "your_instagram_activity/media"])(
    "a post in %s without metadata has its posting time",
    async (directory) => {
      const { photos } = await importIndexes({
        [`${directory}/posts_1.json`]: [{ media: [firstMedia] }],
      });
      expect(photos).toMatchObject([POSTED]);
    },
  );

  test.each(["2021:07:04 20:30:00", "20210704T183000.000Z"])(
    "the capture time %s and the place are merged from exif_data",
    async (time) => {
      const media = createMetaMedia("media/1.jpg", [PARIS, { date_time_original: time }]);
      expect((await importIndexes({ "posts_1.json": [{ media: [media] }] })).photos).toMatchObject([
        TAKEN,
      ]);
    },
  );

  test("a carousel's photos take the time of the post", async () => {
    const post = {
      creation_timestamp: 1625562000,
      media: [{ uri: "media/1.jpg" }, { uri: "media/2.webp" }],
    };
    expect((await importIndexes({ "posts_1.json": [post] })).photos).toMatchObject([
      POSTED,
      POSTED,
    ]);
  });

  test("every posts_N.json is read", async () => {
    const { summary } = await importIndexes({
      "posts_1.json": [{ media: [firstMedia] }],
      "posts_2.json": { media: [secondMedia] },
    });
    expect(summary.importedCount).toBe(2);
  });

  test("stories are imported", async () => {
    expect(
      (await importIndexes({ "stories.json": { ig_stories: [firstMedia] } })).photos,
    ).toMatchObject([POSTED]);
  });

  test("reels are skipped as videos", async () => {
    const { summary } = await importIndexes({
      "reels.json": { ig_reels_media: [{ media: [createMetaMedia("media/3.mp4")] }] },
    });
    expect(summary.skipCounts).toEqual({ video: 1 });
  });

  test("archived posts are left out", async () => {
    const { summary } = await importIndexes({
      "archived_posts.json": { ig_archived_post_media: [{ media: [firstMedia] }] },
    });
    expect(summary).toMatchObject({ importedCount: 0, skipCounts: { archived: 1 } });
  });

  test("the media.json of 2020 gives its photos and not its direct messages", async () => {
    const takenAt = "2021-07-06T09:00:00+00:00";
    const index = {
      photos: [{ path: "media/1.jpg", taken_at: takenAt }],
      direct: [{ path: "media/2.webp", taken_at: takenAt }],
    };
    expect((await importIndexes({ "media.json": index })).photos).toMatchObject([POSTED]);
  });

  test("a media.json with only direct messages gives nothing", async () => {
    const index = { direct: [{ path: "media/2.webp", taken_at: "2021-07-06T09:00:00+00:00" }] };
    await expect(importIndexes({ "media.json": index })).rejects.toMatchObject({
      problem: { kind: "unrecognized" },
    });
  });

  test("a media object without a file or a time is malformed", async () => {
    const { summary } = await importIndexes({
      "posts_1.json": [
        { media: [firstMedia, { uri: "media/2.webp" }, { creation_timestamp: 1625562000 }] },
      ],
    });
    expect(summary).toMatchObject({ importedCount: 1, skipCounts: { malformed: 2 } });
  });

  test("a post without a media list is malformed", async () => {
    const { summary } = await importIndexes({
      "posts_1.json": [{ media: [firstMedia] }, { media: "lost" }, null],
    });
    expect(summary).toMatchObject({ importedCount: 1, skipCounts: { malformed: 2 } });
  });

  test("a link in place of a file is reported without its signature", async () => {
    const { summary } = await importIndexes({
      "posts_1.json": [{ media: [createMetaMedia("https://example.invalid/9.jpg?sig=X")] }],
    });
    expect(summary.skipExamples).toEqual({ mediaMissing: ["9.jpg"] });
  });
});

describe("Facebook", () => {
  function createPost(...data: object[]) {
    return { timestamp: 1625562000, data: [{ post: "Picnic" }], attachments: [{ data }] };
  }

  function importExif(exif: object) {
    return importIndexes({
      "posts/your_posts_1.json": [createPost({ media: createMetaMedia("media/1.jpg", [exif]) })],
    });
  }

  test("taken_timestamp outranks the posting time", async () => {
    expect((await importExif({ taken_timestamp: 1625423400, ...PARIS })).photos).toMatchObject([
      TAKEN,
    ]);
  });

  test("a taken_timestamp in milliseconds is the same time", async () => {
    expect((await importExif({ taken_timestamp: 1625423400000, ...PARIS })).photos).toMatchObject([
      TAKEN,
    ]);
  });

  test("other activity in a second part is not imported", async () => {
    const { photos } = await importFiles({
      "first.zip": createZip({ "posts/your_posts_1.json": [createPost({ media: firstMedia })] }),
      "second.zip": createZip({
        "marketplace/listings.json": [{ media: [secondMedia] }],
        ...mediaFiles,
      }),
    });
    expect(photos).toMatchObject([{ fileName: "1.jpg" }]);
  });

  test("a negative taken_timestamp is a time before 1970", async () => {
    expect((await importExif({ taken_timestamp: -14182940 })).photos).toMatchObject([
      { takenAt: "1969-07-20T20:17:40+00:00" },
    ]);
  });

  test.each([-62169958800, 0, undefined])(
    "the taken_timestamp %s falls back to the posting time",
    async (timestamp) => {
      expect((await importExif({ taken_timestamp: timestamp })).photos).toMatchObject([POSTED]);
    },
  );

  test("the post's timestamp is the final fallback", async () => {
    const { photos } = await importIndexes({
      "posts/your_posts_1.json": [createPost({ media: { uri: "media/1.jpg" } })],
    });
    expect(photos).toMatchObject([POSTED]);
  });

  test("a check-in is not the place of the photo", async () => {
    const post = createPost(
      { media: firstMedia },
      { place: { name: "Example Park", coordinate: PARIS } },
    );
    expect((await importIndexes({ "posts/your_posts_1.json": [post] })).photos).toMatchObject([
      POSTED,
    ]);
  });

  test("text and link posts are not malformed", async () => {
    const posts = [
      { timestamp: 1625562000 },
      createPost({ external_context: { url: "https://example.invalid" } }),
      createPost({ media: firstMedia }),
    ];
    expect((await importIndexes({ "posts/your_posts_1.json": posts })).summary).toMatchObject({
      importedCount: 1,
      skippedCount: 0,
    });
  });

  test.each([
    ["posts/your_uncategorized_photos.json", { other_photos_v2: [firstMedia] }],
    ["posts/album/0.json", { photos: [firstMedia] }],
    ["posts/album/1.json", { photos: [], cover_photo: firstMedia }],
  ])("%s is read", async (path, index) => {
    expect((await importIndexes({ [path]: index })).photos).toMatchObject([POSTED]);
  });

  test("your_videos.json is skipped as videos", async () => {
    const { summary } = await importIndexes({
      "posts/your_videos.json": { videos_v2: [createMetaMedia("media/3.mp4")] },
    });
    expect(summary.skipCounts).toEqual({ video: 1 });
  });

  test("a photo in a post and an album counts once, with the better metadata", async () => {
    const media = createMetaMedia("media/1.jpg", [{ taken_timestamp: 1625423400, ...PARIS }]);
    const { summary, photos } = await importIndexes({
      "posts/album/0.json": { photos: [firstMedia] },
      "posts/your_posts_1.json": [createPost({ media })],
    });
    expect(photos).toMatchObject([TAKEN]);
    expect(summary.skippedCount).toBe(0);
  });
});

test.each([
  ["instagram", "your_instagram_activity/media/posts_1.html"],
  ["facebook", "your_facebook_activity/posts/your_posts__check_ins__photos_and_videos_1.html"],
])("an HTML export of %s is refused", async (format, path) => {
  await expect(importIndexes({ [path]: "<html>" })).rejects.toMatchObject({
    problem: { kind: "htmlOnly", format },
  });
});

test.each([
  ["Caf\u00c3\u00a9", "Café"],
  ["Café", "Café"],
  ["東京 \u00c3\u00a9", "東京 \u00c3\u00a9"],
])("the text %s reads as %s", (text, expectedText) => {
  expect(repairMetaText(text)).toBe(expectedText);
});
