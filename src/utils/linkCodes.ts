const CODE_LENGTH = 8;

/** Returns the code in a typed code or a pasted link or invitation, or null if there is none. */
export function parseLinkCode(text: string): string | null {
  const codeInLink = /\/(?:join|friend|p)\/(\w+)/i.exec(text)?.[1];
  const code = (codeInLink ?? text).toUpperCase().replace(/[\s-]/g, '');
  return code.length === CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
}

/** Example: "K7QM 2XWD". */
export function formatLinkCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
