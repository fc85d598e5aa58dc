/** Awaited before each unit of scan work. The caller uses it to pace, suspend or cancel a scan. */
export type ScanGate = () => Promise<"continue" | "stop">;

export const OPEN_GATE: ScanGate = () => Promise.resolve("continue");
