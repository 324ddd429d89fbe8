// A picker's blob URL ends with the page, so an unsent upload keeps a copy in Cache Storage.

const objectUrls = new Map<string, string>();

function getCacheName(userId: string): string {
  return `emcee.uploads.v1.${userId}`;
}

export async function readByteCount(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export async function savePendingFile(
  userId: string,
  clientId: string,
  uri: string,
): Promise<void> {
  const cache = await caches.open(getCacheName(userId));
  await cache.put(`/${clientId}`, new Response(await (await fetch(uri)).blob()));
  objectUrls.set(clientId, uri);
}

export async function findPendingFileUri(userId: string, clientId: string): Promise<string | null> {
  if (!objectUrls.has(clientId)) {
    const response = await caches.match(`/${clientId}`, { cacheName: getCacheName(userId) });
    if (response) objectUrls.set(clientId, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(clientId) ?? null;
}

export async function deletePendingFile(userId: string, clientId: string): Promise<void> {
  objectUrls.delete(clientId);
  await (await caches.open(getCacheName(userId))).delete(`/${clientId}`);
}

export async function deleteAllPendingFiles(userId: string): Promise<void> {
  await caches.delete(getCacheName(userId));
}

/** The server marks the response as a download, so the page stays where it is. */
export async function saveRemoteFile(url: string, name: string, _mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}
