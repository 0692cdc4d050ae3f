import {parseArgs} from 'node:util';
import {defineCommand, type Command} from './command.ts';
import {parseConfig} from './config.ts';
import {migrateDatabase} from './db/migrate.ts';
import {createBaseDependencies} from './dependencies.ts';
import {assertDatabaseReachable, assertDatabaseReady, findServiceProblems} from './diagnostics.ts';
import {commands as moduleCommands} from './modules/index.ts';

const migrateCommand = defineCommand({
  name: 'migrate',
  summary: 'Apply pending database migrations',
  options: {},
  async run(dependencies) {
    await migrateDatabase(dependencies);
    return 'The database is up to date.';
  },
});

const checkCommand = defineCommand({
  name: 'check',
  summary: 'Test the database, the file storage, ENCRYPTION_KEY, the SMTP server and LibreOffice',
  options: {},
  async run(dependencies) {
    const problems = await findServiceProblems(dependencies);
    if (problems.length > 0) {
      throw new Error(problems.join('\n'));
    }
    return 'Every check passed.';
  },
});

const commands = [migrateCommand, checkCommand, ...moduleCommands];

function formatCommandUsage({name, optionNames, summary}: Command): string {
  return `  ${[name, ...optionNames.map(optionName => `--${optionName} <value>`)].join(' ')}\n      ${summary}`;
}

const USAGE = `Usage: npm run cli -- <command>\n\n${commands.map(formatCommandUsage).join('\n')}`;

/** Runs the command that `args` names with the settings in `environment`. Resolves with the text to print. */
export async function runCommandLine(args: string[], environment: NodeJS.ProcessEnv): Promise<string> {
  if (args.includes('--help')) {
    return USAGE;
  }
  const [commandName, ...optionArgs] = args;
  const command = commands.find(({name}) => name === commandName);
  if (!command) {
    throw new Error(commandName ? `Unknown command "${commandName}".\n\n${USAGE}` : USAGE);
  }
  const {values} = parseArgs({
    args: optionArgs,
    options: Object.fromEntries(command.optionNames.map(name => [name, {type: 'string'}])),
  });
  // A migration may build an index for minutes.
  const dependencies = createBaseDependencies({...parseConfig(environment), DATABASE_TIMEOUT_MS: 0});
  try {
    await (command === migrateCommand ? assertDatabaseReachable : assertDatabaseReady)(dependencies);
    return await command.run(dependencies, values);
  } finally {
    await dependencies.pool.end();
  }
}
