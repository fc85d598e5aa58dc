import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { vi } from "vitest";

import { createS3Client } from "../../../server/src/storage/s3BlobStore";
import { listenOnLoopback } from "../support/loopback";

const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);
const WAIT_OPTIONS = { timeout: 60_000, interval: 500 };

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map(listenOnLoopback));
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Starts SeaweedFS on loopback with one writable bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), "perennial-s3-"));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const settings = {
    endpoint: `http://127.0.0.1:${ports[PORT_FLAGS.indexOf("s3.port")]}`,
    region: "us-east-1",
    bucket: "copies",
    accessKeyId: "keep",
    secretAccessKey: randomUUID(),
  };
  const identity = {
    name: "keep",
    credentials: [{ accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey }],
    actions: ["Admin", "Read", "Write", "List"],
  };
  await writeFile(join(directory, "s3.json"), JSON.stringify({ identities: [identity] }));

  const flags = [
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=64",
    "-master.electionTimeout=1s",
    "-volume.max=32",
    "-s3",
    "-s3.port.iceberg=0",
    `-s3.config=${directory}/s3.json`,
    `-s3.localSocket=${directory}/s3.sock`,
    `-filer.localSocket=${directory}/filer.sock`,
    `-dir=${directory}`,
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const child = spawn("weed", [`-logdir=${directory}`, "server", ...flags], {
    cwd: directory,
    stdio: ["ignore", "ignore", "pipe"],
  });
  await once(child, "spawn").catch((cause) => {
    throw new Error("Cannot run `weed`. Install SeaweedFS and add it to PATH.", { cause });
  });
  const closed = once(child, "close");
  let output = "";
  child.stderr.on("data", (chunk) => (output += chunk));

  async function stop() {
    child.kill("SIGKILL");
    await closed;
    await rm(directory, { recursive: true });
  }

  try {
    const client = createS3Client(settings);
    await vi.waitFor(() => client.createBucket({ Bucket: settings.bucket }), WAIT_OPTIONS);
    // The first write allocates the bucket's volumes.
    await vi.waitFor(
      () => client.putObject({ Bucket: settings.bucket, Key: "probe", Body: "probe" }),
      WAIT_OPTIONS,
    );
  } catch (cause) {
    await stop();
    throw new Error(`SeaweedFS did not become writable:\n${output}`, { cause });
  }
  return { settings, stop };
}
