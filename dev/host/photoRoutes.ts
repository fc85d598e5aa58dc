import type { FastifyInstance } from "fastify";

import type { PhotoFile } from "../photoFiles/photoDirectory";
import type { PhotoRecord } from "../standIns/photoRecord";
import type { CameraRoll } from "./cameraRoll";
import { HOST_PATHS } from "./hostApi";
import type { PreviewLoader } from "./previewCache";

interface PhotoRequest {
  Params: { libraryId: string };
  Querystring: { longEdge?: number };
}

const PHOTO_PATH = `${HOST_PATHS.photos}/:libraryId`;
const PHOTO_SCHEMA = {
  querystring: { type: "object", properties: { longEdge: { type: "number", minimum: 1 } } },
};

function toPhotoRecord({ version, ...photo }: PhotoFile): PhotoRecord {
  return { ...photo, uri: `${HOST_PATHS.photos}/${photo.libraryId}?version=${version}` };
}

export function registerPhotoRoutes(
  app: FastifyInstance,
  cameraRoll: CameraRoll,
  loadPreview: PreviewLoader,
): void {
  app.get(HOST_PATHS.photos, async () => (await cameraRoll.listPhotos()).map(toPhotoRecord));

  app.post<{ Body: Buffer }>(HOST_PATHS.photos, async (request) => ({
    libraryId: await cameraRoll.savePhoto(request.body),
  }));

  app.get<PhotoRequest>(PHOTO_PATH, { schema: PHOTO_SCHEMA }, async (request, reply) => {
    const photo = cameraRoll.findPhoto(request.params.libraryId);
    if (photo === undefined) return reply.code(404).send();
    const jpegBytes = await loadPreview(photo, request.query.longEdge);
    return reply
      .type("image/jpeg")
      .header("cache-control", "private, max-age=3600")
      .send(jpegBytes);
  });

  app.delete<PhotoRequest>(PHOTO_PATH, async (request, reply) => {
    const photo = cameraRoll.findPhoto(request.params.libraryId);
    if (photo !== undefined) await cameraRoll.deletePhoto(photo);
    return reply.code(204).send();
  });

  app.post(HOST_PATHS.reset, async (_request, reply) => {
    await cameraRoll.clearOverlay();
    return reply.header("clear-site-data", '"storage"').code(204).send();
  });
}
