export type Log = (event: string, error: unknown) => void;

/** Only an error's stack is written: drivers put row values in its other properties. */
export const logToConsole: Log = (event, error) => {
  const stack = error instanceof Error ? error.stack : String(error);
  console.error(JSON.stringify({ time: new Date().toISOString(), event, error: stack }));
};
