import { once } from "node:events";
import type { AddressInfo, Server, Socket } from "node:net";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** Returns the port. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** Simulates a database outage without stopping PostgreSQL, which other tests share. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  function beginOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    beginOutage,
    endOutage() {
      isAvailable = true;
    },
    close() {
      beginOutage();
      server.close();
    },
  };
}
