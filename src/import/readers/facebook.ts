import type { ExportIndex, ExportReader } from "./exportReader";
import { getList, hasKey } from "./exportReader";
import type { MediaReference } from "./metaMedia";
import { createMetaReader } from "./metaMedia";

const MEDIA_LIST_KEYS: readonly string[] = ["photos", "other_photos_v2", "videos_v2"];

/** A post's `place` attachment is a check-in, not where its photos were taken, so it is unread. */
function listPostMedia(post: unknown): MediaReference[] {
  return getList(post, "attachments")
    .flatMap((attachment) => getList(attachment, "data"))
    .flatMap((data) => (hasKey(data, "media") ? [{ media: data.media, post }] : []));
}

function listMedia({ json }: ExportIndex): MediaReference[] {
  return [
    ...(Array.isArray(json) ? json : [json]).flatMap(listPostMedia),
    ...MEDIA_LIST_KEYS.flatMap((key) => getList(json, key)).map((media) => ({ media })),
    ...(hasKey(json, "cover_photo") ? [{ media: json.cover_photo }] : []),
  ];
}

export const facebookReader: ExportReader = createMetaReader({
  format: "facebook",
  indexPattern: /(?:^|\/)(?:your_(?:posts\w*|uncategorized_photos|videos)|album\/[^/]+)\.json$/i,
  htmlPattern: /(?:^|\/)(?:your_(?:posts\w*|uncategorized_photos)|posts\/album\/[^/]+)\.html$/i,
  hasShape: (index) => listMedia(index).some(({ media }) => hasKey(media, "uri")),
  listMedia,
});
