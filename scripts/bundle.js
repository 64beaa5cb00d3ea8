// Bundles the server into server/dist, and compresses the browser build's large files.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { build } from 'esbuild';

const WEB_BUILD = 'apps/mobile/dist';
const dependenciesOf = (path) => JSON.parse(readFileSync(path, 'utf8')).dependencies;

// These load native code or WebAssembly from beside themselves, so npm installs them instead.
const installed = dependenciesOf('package.json');
const tested = dependenciesOf('server/package.json');
for (const [name, version] of Object.entries(installed)) {
  if (tested[name] !== version) throw new Error(`The two package.json files differ on ${name}.`);
}

rmSync('server/dist', { recursive: true, force: true });
await build({
  entryPoints: ['server/src/cli.ts'],
  outdir: 'server/dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(installed),
  // Bundled CommonJS calls require() for Node's own modules.
  banner: {
    js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
  },
  logLevel: 'warning',
});

for (const name of readdirSync(WEB_BUILD, { recursive: true })) {
  if (!/\.(js|css|wasm|ttf)$/.test(name)) continue;
  const file = join(WEB_BUILD, name);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 7 };
  writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file), { params }));
}
