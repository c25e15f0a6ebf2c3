export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
