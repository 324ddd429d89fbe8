const TOKEN_KEY = 'emcee.token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
