import type { ExportIndex, ExportReader } from "./exportReader";
import { getList, hasKey } from "./exportReader";
import type { MediaReference } from "./metaMedia";
import { createMetaReader } from "./metaMedia";

// media.json also lists "direct", which holds private messages.
const LEGACY_LIST_KEYS: readonly string[] = ["photos", "stories", "videos"];

function listLegacyMedia({ entry, json }: ExportIndex): MediaReference[] {
  if (entry.name.toLowerCase() !== "media.json") return [];
  return LEGACY_LIST_KEYS.flatMap((key) => getList(json, key)).map((media) => ({ media }));
}

function listMedia(index: ExportIndex): MediaReference[] {
  const { json } = index;
  const posts = [
    ...(Array.isArray(json) ? json : [json]),
    ...getList(json, "ig_reels_media"),
    ...getList(json, "ig_archived_post_media"),
  ];
  return [
    ...posts.flatMap((post) => getList(post, "media").map((media) => ({ media, post }))),
    ...getList(json, "ig_stories").map((media) => ({ media })),
    ...listLegacyMedia(index),
  ];
}

export const instagramReader: ExportReader = createMetaReader({
  format: "instagram",
  indexPattern: /(?:^|\/)(?:posts_\d+|stories|reels|archived_posts|media)\.json$/i,
  htmlPattern: /(?:^|\/)(?:posts_\d+|(?:content|media)\/stories)\.html$/i,
  hasShape: (index) =>
    listMedia(index).some(
      ({ media }) => hasKey(media, "uri") || (hasKey(media, "path") && hasKey(media, "taken_at")),
    ),
  listMedia,
});
