// npm runs this before it packs, and when it installs from git. It cannot install a pnpm workspace.
import { execSync } from 'node:child_process';
import { basename } from 'node:path';

const { npm_execpath: runner = '', npm_command: command } = process.env;

// pnpm also runs it after every install, where nobody asked for a package.
if (!basename(runner).startsWith('pnpm') || command === 'pack') {
  // What npm was asked for, such as a global install, must not reach the workspace's own install.
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(global|prefix|location|omit|production|dry_run|json)$/i.test(name),
  );
  const options = {
    env: { ...Object.fromEntries(inherited), CI: 'true' },
    // `npm pack` prints only the tarball's name on standard output.
    stdio: ['ignore', process.stderr, process.stderr],
  };
  execSync('npx --yes pnpm@10 install --frozen-lockfile --prod=false', options);
  execSync('npx --yes pnpm@10 build', options);
}
