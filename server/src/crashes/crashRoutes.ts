import { crashReportSchema } from "../../../api/crashes";
import type { ServiceContext } from "../dependencies";
import { getClientAddress } from "../http/rateLimits";
import type { RouteScope } from "../http/routeSchemas";
import { NO_CONTENT_RESPONSES } from "../http/routeSchemas";

const MAX_REPORT_BYTES = 16 * 1024;

export function registerCrashRoutes(
  scope: RouteScope,
  { database, getTime, rateLimits }: ServiceContext,
): void {
  scope.post(
    "/crashes",
    {
      bodyLimit: MAX_REPORT_BYTES,
      schema: {
        summary: "Record an anonymous crash report",
        body: crashReportSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await rateLimits.consumeLimit("crashPerAddress", getClientAddress(request));
      await database.crashes.insertReport(request.body, new Date(getTime()));
      return reply.status(204).send();
    },
  );
}
