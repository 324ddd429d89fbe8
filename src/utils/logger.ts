export interface Logger {
  debug: (message: string, ...context: unknown[]) => void;
  warn: (message: string, ...context: unknown[]) => void;
  error: (message: string, ...context: unknown[]) => void;
}

/** Creates a logger that prefixes each line with `scope`. Release builds omit `debug` lines. */
export function createLogger(scope: string): Logger {
  return {
    debug: (message, ...context) => {
      if (__DEV__) console.debug(`[${scope}] ${message}`, ...context);
    },
    warn: (message, ...context) => console.warn(`[${scope}] ${message}`, ...context),
    error: (message, ...context) => console.error(`[${scope}] ${message}`, ...context),
  };
}
