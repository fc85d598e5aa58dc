import type { Asset } from "../memories/asset";
import type { StoragePath } from "../ports/fileStorage";
import type { Widget } from "../ports/widget";
import type { CoreServices } from "../services/coreServices";

// WidgetKit rejects large images, and renders all entries in one process that is limited to 30 MB.
const WIDGET_IMAGE_LONG_EDGE = 640;

/** An asset keeps its id when it is cropped or rotated, so the name includes its size. */
export function getWidgetImageName({ id, width, height }: Asset): string {
  return `${id}-${width}x${height}.jpg`;
}

export async function saveWidgetImage(
  { ports, images }: CoreServices,
  widget: Widget,
  asset: Asset,
): Promise<void> {
  const imageName = getWidgetImageName(asset);
  const destinationPath: StoragePath = `cache/widget/${imageName}`;
  try {
    await ports.imageEncoder.encodeJpeg({
      sourceUri: await images.getPreviewUri(asset, WIDGET_IMAGE_LONG_EDGE),
      maxLongEdge: WIDGET_IMAGE_LONG_EDGE,
      quality: 0.85,
      destinationPath,
    });
    await widget.saveImage(imageName, await ports.fileStorage.readFile(destinationPath));
  } finally {
    await ports.fileStorage.deletePath(destinationPath);
  }
}
