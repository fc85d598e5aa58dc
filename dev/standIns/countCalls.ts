import { mapValues } from "es-toolkit";

type Method = (...parameters: never[]) => unknown;

/** Returns a copy of `port` that counts the calls of each method. */
export function countCalls<Port extends Record<keyof Port, Method>>(
  port: Port,
): Port & { getCallCount(methodName: keyof Port): number } {
  const callCounts = new Map<keyof Port, number>();
  const getCallCount = (methodName: keyof Port): number => callCounts.get(methodName) ?? 0;
  const countingPort = mapValues(port, (method, methodName): Method => (...parameters) => {
    callCounts.set(methodName, getCallCount(methodName) + 1);
    return method(...parameters);
  });
  return { ...(countingPort as Port), getCallCount };
}
