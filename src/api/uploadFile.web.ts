import { ApiError } from './ApiError';
import { httpClient } from './client';
import type { UploadRequest } from './uploadTypes';

/** Lets the largest file through at 45 KB/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

async function readBlob(uri: string): Promise<Blob> {
  try {
    return await (await fetch(uri)).blob();
  } catch (error) {
    // Leaving the page aborts the read. As a transient error, that keeps the upload in the queue.
    throw new ApiError({ code: 'network', message: String(error) });
  }
}

/** Rejects with `ApiError`. */
export async function uploadFile<Body>(request: UploadRequest): Promise<Body> {
  const { method, url, query, uri, signal, onProgress } = request;
  const response = await httpClient.request<Body>({
    method,
    url,
    params: query,
    data: await readBlob(uri),
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}
