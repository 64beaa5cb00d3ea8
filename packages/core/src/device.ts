export type SqlValue = string | number | null;

export interface Sqlite {
  /** Several statements, without parameters. */
  exec: (sql: string) => Promise<void>;
  /** One statement; a write gives no rows. */
  query: <Row>(sql: string, values: SqlValue[]) => Promise<Row[]>;
}

/** Kept by the system's keychain, and readable in the background. */
export interface Secrets {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** Small values that may be lost. Emptied whenever an account closes. */
export interface Cache {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  clear: () => void;
}

/** Everything that the client needs from a phone, a browser or a test. */
export interface Device {
  serverUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  now: () => number;
  /** Starts a timer, and gives the function that cancels it. */
  after: (delayMs: number, run: () => void) => () => void;
  timezone: () => string;
  randomBytes: (count: number) => Uint8Array;
  openDatabase: () => Promise<Sqlite>;
  secrets: Secrets;
  cache: Cache;
}
