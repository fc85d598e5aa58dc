import { startTestKeepServer } from "../support/keepServer";
import { describeContract } from "./contract/describeContract";

describeContract("in memory", (overrides) => startTestKeepServer("memory", { overrides }));
describeContract("PostgreSQL and a directory", (overrides) =>
  startTestKeepServer("postgres", { overrides }),
);
