import { fileURLToPath } from 'node:url';

// The package's bundle lies in server/dist, as deep as this file, so these hold there too.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = beside('../migrations');
export const WEB_ROOT = beside('../../apps/mobile/dist');
