export const shareRequests: { url: string; options: object }[] = [];

export async function shareAsync(url: string, options: object) {
  if (!url.startsWith("file://")) throw new Error("Only local file URLs are supported");
  shareRequests.push({ url, options });
}
