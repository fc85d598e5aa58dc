import type { ExportIndex, ExportReader } from "./exportReader";
import { getList, hasKey } from "./exportReader";
import type { MediaReference } from "./metaMedia";
import { createMetaReader } from "./metaMedia";

// The lists of media.json, the one index until 2020. "direct" holds private messages.
const LEGACY_MEMORY_KEYS: readonly string[] = ["photos", "stories", "videos"];
const LEGACY_KEYS: readonly string[] = [...LEGACY_MEMORY_KEYS, "direct", "profile"];

function isLegacyIndex({ entry, json }: ExportIndex): boolean {
  return (
    entry.name.toLowerCase() === "media.json" &&
    LEGACY_KEYS.some((key) => getList(json, key).some((media) => hasKey(media, "taken_at")))
  );
}

function listPostMedia(post: unknown): MediaReference[] {
  const mediaList = getList(post, "media");
  // Every Instagram post has media, so one without counts as a malformed item.
  return (mediaList.length > 0 ? mediaList : [null]).map((media) => ({ media, post }));
}

function listMedia(index: ExportIndex): MediaReference[] {
  const { json } = index;
  const posts = [
    ...(Array.isArray(json) ? json : []),
    // A single post, not wrapped in a list.
    ...(hasKey(json, "media") ? [json] : []),
    ...getList(json, "ig_reels_media"),
    ...getList(json, "ig_archived_post_media"),
  ];
  const mediaKeys = isLegacyIndex(index) ? LEGACY_MEMORY_KEYS : ["ig_stories"];
  return [
    ...posts.flatMap(listPostMedia),
    ...mediaKeys.flatMap((key) => getList(json, key)).map((media) => ({ media })),
  ];
}

export const instagramReader: ExportReader = createMetaReader({
  format: "instagram",
  indexPattern: /(?:^|\/)(?:posts_\d+|stories|reels|archived_posts|media)\.json$/i,
  htmlPattern: /(?:^|\/)(?:posts_\d+|(?:content|media)\/stories)\.html$/i,
  hasShape: (index) =>
    isLegacyIndex(index) || listMedia(index).some(({ media }) => hasKey(media, "uri")),
  listMedia,
});
