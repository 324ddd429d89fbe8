export interface UploadRequest {
  method: 'post' | 'put';
  /** Relative to the server's origin. */
  url: string;
  query?: Record<string, string | boolean>;
  /** The local file that becomes the request's body. */
  uri: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}
