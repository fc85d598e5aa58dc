import type { Ports } from "../ports";
import type { Asset } from "./asset";

export type AssetLocation = Pick<Asset, "id" | "source">;

/** Resolves an asset of any source to a local image URI. */
export interface AssetImages {
  /** Never downloads an offloaded original. `longEdge` in pixels is a hint. */
  getPreviewUri(asset: AssetLocation, longEdge: number): Promise<string>;
  /** May download, and rejects if the image is unreachable. */
  getFullImageUri(asset: AssetLocation): Promise<string>;
}

export function createAssetImages(
  { photoLibrary, fileStorage }: Pick<Ports, "photoLibrary" | "fileStorage">,
  getCopyUri: (assetId: string) => Promise<string>,
): AssetImages {
  function getFullImageUri({ id, source }: AssetLocation): Promise<string> {
    switch (source.kind) {
      case "library":
        return photoLibrary.getFullImageUri(source.libraryId);
      case "import":
        return fileStorage.getFileUri(source.mediaPath);
      case "copy":
        return getCopyUri(id);
    }
  }

  return {
    getFullImageUri,
    getPreviewUri: (asset, longEdge) =>
      asset.source.kind === "library"
        ? photoLibrary.getPreviewUri(asset.source.libraryId, longEdge)
        : getFullImageUri(asset),
  };
}
