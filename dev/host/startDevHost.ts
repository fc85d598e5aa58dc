import path from "node:path";

import proxy from "@fastify/http-proxy";
import serveStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import Fastify from "fastify";

import { getZoneOffsetMinutes } from "../../src/time/timeZone";
import { openCameraRoll } from "./cameraRoll";
import type { HostConfig } from "./hostApi";
import { HOST_PATHS } from "./hostApi";
import { registerJpegRoute } from "./jpegRoute";
import { registerPhotoRoutes } from "./photoRoutes";
import { createPreviewLoader } from "./previewCache";

const LOOPBACK_HOSTNAMES: readonly string[] = ["127.0.0.1", "localhost"];
const MAX_BODY_BYTE_COUNT = 256 * 1024 * 1024;
const INACTIVE_TAB_HTML = `<!doctype html>
<meta name="color-scheme" content="light dark">
<title>Perennial</title>
<p style="margin: 48px 24px; font: 16px system-ui; text-align: center">
  Perennial is open in another tab. <a href="/">Use it here</a>
</p>`;

/** The app's web bundle: an `expo export` directory, or a running Metro server. */
export type WebSource = { exportDirectory: string } | { metroUrl: string };

export interface DevHostOptions {
  config: HostConfig;
  webSource: WebSource;
  overlayDirectory: string;
  previewDirectory: string;
  /** The zone that the camera roll assumes for an EXIF time without an offset. */
  timeZone: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface DevHost {
  url: string;
  close(): Promise<void>;
}

/** The host serves personal photos, so other sites and rebound DNS names are rejected. */
async function rejectForeignRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const ownOrigin = `http://${request.host}`;
  const { origin = ownOrigin } = request.headers;
  if (LOOPBACK_HOSTNAMES.includes(request.hostname) && origin === ownOrigin) return;
  await reply.code(403).send("The dev host accepts only same-origin requests to localhost.");
}

async function registerWebSource(app: FastifyInstance, webSource: WebSource): Promise<void> {
  if ("metroUrl" in webSource) {
    // The icon library probes for its optional hot-reload plugin, and Metro would answer with HTML.
    app.get("/__nanoicons/*", (_request, reply) => reply.code(404).send());
    await app.register(proxy, { upstream: webSource.metroUrl, websocket: true });
    return;
  }
  await app.register(serveStatic, { root: path.resolve(webSource.exportDirectory) });
  app.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes("text/html")
      ? reply.sendFile("index.html")
      : reply.code(404).send(),
  );
}

/** Serves the app, the camera roll and the inference runtime from one loopback origin. */
export async function startDevHost(options: DevHostOptions): Promise<DevHost> {
  const { config, overlayDirectory, timeZone, port = 0 } = options;
  const cameraRoll = await openCameraRoll(config.photoDirectory, overlayDirectory, (instantMs) =>
    getZoneOffsetMinutes(timeZone, instantMs),
  );

  const app = Fastify({ bodyLimit: MAX_BODY_BYTE_COUNT, forceCloseConnections: true });
  app.addHook("onRequest", rejectForeignRequest);
  app.addContentTypeParser("image/jpeg", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );
  app.get(HOST_PATHS.config, async () => config);
  app.get(HOST_PATHS.inactiveTab, (_request, reply) =>
    reply.type("text/html").send(INACTIVE_TAB_HTML),
  );
  registerPhotoRoutes(app, cameraRoll, createPreviewLoader(options.previewDirectory));
  registerJpegRoute(app);
  await app.register(serveStatic, {
    root: path.dirname(require.resolve("@litertjs/core/package.json")),
    prefix: "/litert/",
    decorateReply: false,
  });
  await registerWebSource(app, options.webSource);

  const url = await app.listen({ host: "127.0.0.1", port });
  return { url, close: () => app.close() };
}
