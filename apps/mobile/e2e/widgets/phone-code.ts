import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import babel from '@babel/core';
import { build } from 'esbuild';

export const APP_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const requireFromApp = createRequire(`${APP_ROOT}/`);

/** The app's own Babel setup, called as Metro calls it for a release. */
async function compileForPhone(path, platform) {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform,
    engine: 'hermes',
    isDev: false,
    supportsStaticESM: true,
  };
  const options = { cwd: APP_ROOT, envName: 'production', caller };
  return { contents: (await babel.transformFileAsync(path, options)).code };
}

/** Loads a platform's src/widgets with its libraries, on the given stand-ins for native modules. */
export async function loadWidgetCode(platform, standIns) {
  const { outputFiles } = await build({
    absWorkingDir: APP_ROOT,
    entryPoints: [`src/widgets/quick-log.${platform}.ts`],
    bundle: true,
    write: false,
    format: 'cjs',
    mainFields: ['react-native', 'module', 'main'],
    resolveExtensions: ['.ts', '.tsx', '.js'].flatMap((type) => [`.${platform}${type}`, type]),
    external: Object.keys(standIns),
    logLevel: 'error',
    plugins: [
      {
        name: 'babel',
        setup: ({ onLoad }) =>
          onLoad({ filter: /mobile.src.widgets./ }, ({ path }) => compileForPhone(path, platform)),
      },
    ],
  });
  const module = { exports: {} };
  compileFunction(outputFiles[0].text, ['module', 'require'])(module, (name) => standIns[name]);
  return module.exports.quickLog;
}

/** Every node of a widget's tree. */
export const nodesOf = (node) => [
  node,
  ...[node.children ?? node.props.children ?? []].flat().flatMap(nodesOf),
];
