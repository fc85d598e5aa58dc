import { skipToken, useQuery } from "@tanstack/react-query";
import { delay } from "es-toolkit";

import type { Coordinates } from "../memories/asset";
import { createSerialQueue } from "../utils/serialQueue";
import { findPlaceName } from "./findPlaceName";

const enqueueLookup = createSerialQueue();

/** The timer lets touches and rendering run before each lookup. */
function findPlaceNameDeferred(coordinates: Coordinates): Promise<string | null> {
  return enqueueLookup(() => delay(0).then(() => findPlaceName(coordinates)));
}

/** Returns null until the name is loaded, and where there is none. */
export function usePlaceName(coordinates: Coordinates | null): string | null {
  const { data: placeName } = useQuery({
    queryKey: ["placeName", coordinates],
    queryFn: coordinates === null ? skipToken : () => findPlaceNameDeferred(coordinates),
  });
  return placeName ?? null;
}
