import { z } from "zod";

import type { Dependencies } from "../dependencies";
import { ApiError } from "./apiError";
import type { RouteScope } from "./routeSchemas";
import { ERROR_RESPONSES } from "./routeSchemas";

export function registerHealthRoutes(
  scope: RouteScope,
  { database, blobStore }: Dependencies,
): void {
  scope.get(
    "/health",
    {
      schema: {
        summary: "Check that the database and the image storage are reachable",
        response: { 200: z.object({ status: z.literal("ok") }), ...ERROR_RESPONSES },
      },
    },
    async () => {
      await database.checkHealth().catch((cause: unknown) => {
        throw new ApiError("database_unavailable", "The database is unreachable.", { cause });
      });
      await blobStore.checkHealth();
      return { status: "ok" as const };
    },
  );
}
