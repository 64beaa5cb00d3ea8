#!/usr/bin/env node
import manifest from '../../package.json' with { type: 'json' };
import { HELP } from './commands/help';
import { type Config, readConfig } from './config/config';
import { describeError } from './http/logging';
import { OperatorError } from './operator-error';

interface Command {
  takesFile?: true;
  run: (config: Config, file: string) => Promise<void>;
}

// Each is loaded when asked for, so that --help is quick and a server carries no console.
const COMMANDS = new Map<string, Command>([
  ['serve', { run: async (config) => (await import('./commands/serve')).serve(config) }],
  ['demo', { run: async (config) => (await import('./commands/demo')).serveDemo(config) }],
  ['console', { run: async (config) => (await import('./commands/console')).openConsole(config) }],
  [
    'deletions',
    { run: async (config) => (await import('./commands/backups')).printDeletions(config) },
  ],
  [
    'after-restore',
    {
      takesFile: true,
      run: async (config, file) => (await import('./commands/backups')).finishRestore(config, file),
    },
  ],
]);

async function main(words: string[]) {
  const has = (...flags: string[]) => flags.some((flag) => words.includes(flag));
  if (has('-h', '--help', 'help')) return console.log(HELP);
  if (has('-v', '--version')) return console.log(manifest.version);
  const [name = 'serve', ...files] = words;
  const command = COMMANDS.get(name);
  const seeHelp = 'See pouch-tracker --help.';
  if (!command) throw new OperatorError(`"${name}" is not a command. ${seeHelp}`);
  if (files.length !== (command.takesFile ? 1 : 0)) {
    throw new OperatorError(
      `${name} takes ${command.takesFile ? 'one file' : 'no arguments'}. ${seeHelp}`,
    );
  }
  await command.run(readConfig(process.env), files[0] ?? '');
}

// Node's own report would print the error's message, and with it a failed query's values.
process.on('uncaughtException', (error) => {
  const { type, message, stack } = describeError(error);
  console.error(error instanceof OperatorError ? error.message : `${type} ${message}\n${stack}`);
  process.exit(1);
});

await main(process.argv.slice(2));
