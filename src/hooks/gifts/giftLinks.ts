const WEB_URL = /^https?:\/\/([^\s/?#@\\:]+\.[^\s/?#@\\:]+)(:\d+)?([/?#]\S*)?$/i;

/** Returns typed text as an http(s) URL, or undefined if it is not one. */
export function parseWebUrl(text: string): string | undefined {
  return [text.trim(), `https://${text.trim()}`].find((url) => WEB_URL.test(url));
}

export function getUrlHost(url: string): string {
  return (WEB_URL.exec(url)?.[1] ?? url).replace(/^www\./, '');
}
