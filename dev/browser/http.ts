/** Like `fetch`, but rejects on an error status. */
export async function fetchChecked(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (response.ok) return response;
  throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
}

export async function fetchJson<Body>(url: string, init?: RequestInit): Promise<Body> {
  return (await fetchChecked(url, init)).json();
}

export function sendJson<Body>(method: "POST" | "PUT", url: string, body: unknown): Promise<Body> {
  const headers = { "content-type": "application/json" };
  return fetchJson(url, { method, headers, body: JSON.stringify(body) });
}

export async function fetchBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetchChecked(url)).arrayBuffer());
}
