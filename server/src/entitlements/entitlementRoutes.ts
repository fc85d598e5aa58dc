import { entitlementSchema, purchaseProofSchema } from "../../../api/entitlement";
import type { RouteScope } from "../http/routeSchemas";
import { ERROR_RESPONSES } from "../http/routeSchemas";
import type { EntitlementService } from "./entitlementService";

/** `scope` must require a session. */
export function registerEntitlementRoutes(
  scope: RouteScope,
  entitlements: EntitlementService,
): void {
  const response = { 200: entitlementSchema, ...ERROR_RESPONSES };

  scope.get(
    "/entitlement",
    { schema: { summary: "Get the account's entitlement", response } },
    (request) => entitlements.getEntitlement(request.session.userId),
  );

  scope.post(
    "/entitlement",
    {
      schema: {
        summary: "Verify a store purchase and attach it to the account",
        body: purchaseProofSchema,
        response,
      },
    },
    (request) => entitlements.claimPurchase(request.session.userId, request.body),
  );
}
