export interface AppConfig {
  /** The server's origin, without `/api/v1` or a trailing slash. */
  apiUrl: string;
}

export const REQUEST_TIMEOUT_MS = 15_000;

let appConfig: AppConfig | null = null;

export function setAppConfig({ apiUrl }: AppConfig): void {
  appConfig = { apiUrl: apiUrl.replace(/\/+$/, '') };
}

export function getAppConfig(): AppConfig {
  if (appConfig === null) {
    throw new Error('getAppConfig() was called before setAppConfig()');
  }
  return appConfig;
}

/** Resolves a server-relative `url`, such as an avatar's, against `apiUrl`. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${getAppConfig().apiUrl}${url}` : url;
}
