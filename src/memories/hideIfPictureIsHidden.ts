import { insertHiddenGroup, listHiddenSignatures } from "../db/repositories/hiddenItems";
import type { SqlConnection } from "../ports/sqlConnection";
import { isSamePicture } from "../scoring/signature";

/** Adds the asset to the hidden group that holds its picture, even if that group's photos are gone. */
export async function hideIfPictureIsHidden(
  connection: SqlConnection,
  assetId: string,
  signature: string,
): Promise<void> {
  const hiddenItems = await listHiddenSignatures(connection);
  const match = hiddenItems.find((item) => isSamePicture(item.signature, signature));
  if (match === undefined) return;
  const { groupId, hiddenAt } = match;
  await insertHiddenGroup(connection, {
    groupId,
    hiddenAt,
    assetIds: [assetId],
    hidesBurst: false,
  });
}
