import { describe } from "vitest";

import type { StartServer } from "../support/fixture";
import { setUpServer } from "../support/fixture";
import { describeAccounts } from "./accounts";
import { describeCopies } from "./copies";
import { describeCrashes } from "./crashes";
import { describeDurability } from "./durability";
import { describeEmailRateLimits } from "./emailRateLimits";
import { describeEntitlements } from "./entitlements";
import { describeIsolation } from "./isolation";
import { describeAddressRateLimits, describeQuota } from "./limits";
import { describePasswordReset } from "./passwordReset";
import { describeUploadValidation } from "./uploadValidation";

/** The behavior that every combination of database and image storage must have. */
export function describeContract(name: string, startServer: StartServer) {
  describe(name, () => {
    const fixture = setUpServer(startServer);
    describeAccounts(fixture);
    describePasswordReset(fixture);
    describeEmailRateLimits(fixture);
    describeEntitlements(fixture);
    describeCopies(fixture);
    describeUploadValidation(fixture);
    describeIsolation(fixture);
    describeDurability(fixture);
    describeCrashes(fixture);
    describeQuota(startServer);
    describeAddressRateLimits(startServer);
  });
}
