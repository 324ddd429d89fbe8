import { File } from 'expo-file-system';

import { resolveApiUrl } from '../config';
import { useSessionStore } from '../stores/sessionStore';
import { ApiError, type ApiErrorBody } from './ApiError';
import { httpClient } from './client';
import type { UploadRequest } from './uploadTypes';

function parseErrorBody(body: string): Partial<ApiErrorBody> {
  try {
    return JSON.parse(body) as Partial<ApiErrorBody>;
  } catch {
    // A proxy's error page is not JSON.
    return {};
  }
}

/** Streams a file from disk, on iOS in the background too. Rejects with `ApiError`. */
export async function uploadFile<Body>(request: UploadRequest): Promise<Body> {
  const { method, url, query, uri, signal, onProgress } = request;
  const token = useSessionStore.getState().session?.token;
  const { status, body } = await new File(uri)
    .upload(httpClient.getUri({ url: resolveApiUrl(url), params: query }), {
      httpMethod: method === 'put' ? 'PUT' : 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    })
    .catch((error: unknown) => {
      throw new ApiError({ code: 'network', message: String(error) });
    });
  if (status < 300) return JSON.parse(body) as Body;
  const message = `The upload failed with status ${status}`;
  throw new ApiError({ code: 'unknown', message, ...parseErrorBody(body) }, status);
}
