import {parseArgs} from 'node:util';
import pg from 'pg';
import {defineCommand, type Command} from './command.ts';
import {parseConfig} from './config.ts';
import {migrateDatabase} from './db/migrate.ts';
import {createBaseDependencies} from './dependencies.ts';
import {commands as moduleCommands} from './modules/index.ts';

const UNDEFINED_TABLE_CODE = '42P01';

const migrateCommand = defineCommand({
  name: 'migrate',
  summary: 'Apply pending database migrations',
  options: {},
  async run(dependencies) {
    await migrateDatabase(dependencies);
    return 'The database is up to date.';
  },
});

const commands = [migrateCommand, ...moduleCommands];

function formatCommandUsage({name, optionNames, summary}: Command): string {
  return `  ${[name, ...optionNames.map(optionName => `--${optionName} <value>`)].join(' ')}\n      ${summary}`;
}

const USAGE = `Usage: npm run cli -- <command>\n\n${commands.map(formatCommandUsage).join('\n')}`;

function isMissingTable(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === UNDEFINED_TABLE_CODE;
}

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
  const dependencies = createBaseDependencies(parseConfig(environment));
  try {
    return await command.run(dependencies, values);
  } catch (error) {
    throw isMissingTable(error) ? new Error('The database lacks a table. Run the migrate command first.') : error;
  } finally {
    await dependencies.pool.end();
  }
}
