import { httpClient } from './client';
import type { UploadRequest } from './uploadTypes';

/** Lets the largest file through at 45 KB/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Rejects with `ApiError`. */
export async function uploadFile<Body>(request: UploadRequest): Promise<Body> {
  const { method, url, query, uri, signal, onProgress } = request;
  const response = await httpClient.request<Body>({
    method,
    url,
    params: query,
    data: await (await fetch(uri)).blob(),
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}
