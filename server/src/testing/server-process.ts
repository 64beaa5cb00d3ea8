import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';

const SERVER_FOLDER = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the `pouch-tracker` command as a child process, with only these settings. */
export function runCommand(words: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...words], {
    cwd: SERVER_FOLDER,
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exited = once(child, 'close').then(() => ({ code: child.exitCode, output }));
  return {
    pid: child.pid,
    exited,
    output: () => output,
    /** Gives the pattern's match once it has been printed, and fails if the process ends first. */
    async printed(pattern: RegExp) {
      for (let match; ;) {
        if ((match = pattern.exec(output))) return match;
        const next = await Promise.race([once(child.stdout, 'data'), exited]);
        if ('code' in next) throw new Error(`The process ended with:\n${output}`);
      }
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** A server in a process of its own, for what only a process shows: signals, locks and logs. */
export async function startServerProcess(env: NodeJS.ProcessEnv, words: string[] = []) {
  const port = env.PORT ?? String(await freePort());
  const command = runCommand(words, { ...env, PORT: port });
  await command.printed(/is running at/);
  return { ...command, url: `http://127.0.0.1:${port}` };
}
