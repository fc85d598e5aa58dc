import { loadListingState } from "../db/repositories/listingState";
import { MODEL_NAMES } from "../ports/inference";
import type { ServiceContext } from "../services/serviceContext";

/**
 * Starts loading the models on a fresh install, where the first memory waits for them. On a later
 * launch, loading them would delay the cached day.
 */
export async function preloadModelsForFirstScan({
  ports,
  database,
}: ServiceContext): Promise<void> {
  const { completedRevision } = await loadListingState(database);
  if (completedRevision !== null) return;
  // After a failure, a model's first run loads it.
  void Promise.allSettled(MODEL_NAMES.map((name) => ports.inference.preloadModel(name)));
}
