import type { Files } from "./exportFiles";
import {
  createImage,
  createMetaMedia,
  createSidecar,
  createSnapchatRow,
  createUuid,
  LOS_ANGELES,
  PARIS,
} from "./exportFiles";

const [firstImage, secondImage] = await Promise.all([createImage(1), createImage(2)]);

/** What each sample export must yield. */
export const SAMPLE_PHOTOS = [
  { takenAt: "2021-07-04T20:30:00+02:00", timePrecision: "exact", coordinates: PARIS, width: 41 },
  {
    takenAt: "2023-11-27T21:00:00-08:00",
    timePrecision: "exact",
    coordinates: LOS_ANGELES,
    width: 42,
  },
];

export const SAMPLE_EXPORTS: Record<string, Files> = {
  snapchat: {
    "json/memories_history.json": {
      "Saved Media": [
        createSnapchatRow("2021-07-04 18:30:00", PARIS),
        createSnapchatRow("2023-11-28 05:00:00", LOS_ANGELES),
      ],
    },
    [`memories/2021-07-04_${createUuid(1)}-main.jpg`]: firstImage,
    [`memories/2023-11-28_${createUuid(2)}-main.jpg`]: secondImage,
  },
  instagram: {
    "your_instagram_activity/media/posts_1.json": [
      {
        media: [
          createMetaMedia("media/posts/202107/caf\u00c3\u00a9.jpg", [
            PARIS,
            { date_time_original: "2021:07:04 20:30:00" },
          ]),
        ],
      },
      {
        media: [
          createMetaMedia("media/posts/202311/2.jpg", [
            LOS_ANGELES,
            { date_time_original: "2023:11:27 21:00:00" },
          ]),
        ],
      },
    ],
    "media/posts/202107/café.jpg": firstImage,
    "media/posts/202311/2.jpg": secondImage,
  },
  facebook: {
    "your_facebook_activity/posts/your_posts__check_ins__photos_and_videos_1.json": [
      {
        timestamp: 1701234000,
        attachments: [
          {
            data: [
              {
                media: createMetaMedia(
                  "your_facebook_activity/posts/media/\u00c3\u0089t\u00c3\u00a9_1/1.jpg",
                  [{ taken_timestamp: 1625423400, ...PARIS }],
                ),
              },
              {
                media: createMetaMedia("your_facebook_activity/posts/media/Trip_2/2.jpg", [
                  { taken_timestamp: 1701147600, ...LOS_ANGELES },
                ]),
              },
            ],
          },
        ],
      },
    ],
    "your_facebook_activity/posts/media/Été_1/1.jpg": firstImage,
    "your_facebook_activity/posts/media/Trip_2/2.jpg": secondImage,
  },
  takeout: {
    "Takeout/Google Photos/Été/Café.jpg.supplemental-metadata.json": createSidecar(
      "Café.jpg",
      "2021-07-04T18:30:00Z",
      { geoData: PARIS },
    ),
    "Takeout/Google Photos/Été/Café.jpg": firstImage,
    "Takeout/Google Photos/Photos from 2023/IMG_2.jpg.json": createSidecar(
      "IMG_2.jpg",
      "2023-11-28T05:00:00Z",
      { geoData: LOS_ANGELES },
    ),
    "Takeout/Google Photos/Photos from 2023/IMG_2.jpg": secondImage,
  },
  bereal: {
    "memories.json": [
      {
        backImage: { path: "/Photos/USER/post/1.jpg" },
        takenTime: "2021-07-04T18:30:00.000Z",
        location: PARIS,
      },
      {
        backImage: { path: "/Photos/USER/post/2.jpg" },
        takenTime: "2023-11-28T05:00:00.000Z",
        location: LOS_ANGELES,
      },
    ],
    "user.json": { timezone: "Europe/Paris" },
    "Photos/post/1.jpg": firstImage,
    "Photos/post/2.jpg": secondImage,
  },
  plain: {
    "export.json": [
      {
        externalId: "a",
        takenAt: "2021-07-04T18:30:00Z",
        lat: 48.85,
        lon: 2.35,
        mediaPath: "media/café.jpg",
      },
      { externalId: "b", takenAt: 1701147600, lat: 34.05, lon: -118.24, mediaPath: "media/2.jpg" },
    ],
    "media/café.jpg": firstImage,
    "media/2.jpg": secondImage,
  },
};
