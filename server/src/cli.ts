import {parseArgs} from 'node:util';
import {defineCommand, type Command} from './command.ts';
import {parseConfig} from './config.ts';
import {migrateDatabase} from './db/migrate.ts';
import {createBaseDependencies} from './dependencies.ts';
import {reportFatalError} from './fatalError.ts';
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

const commands = [migrateCommand, ...moduleCommands];

function formatUsage({name, optionNames, summary}: Command): string {
  return `  ${[name, ...optionNames.map(optionName => `--${optionName} <value>`)].join(' ')}\n      ${summary}`;
}

async function main(): Promise<void> {
  const [commandName, ...args] = process.argv.slice(2);
  const command = commands.find(({name}) => name === commandName);
  if (!command) {
    throw new Error(`Usage: npm run cli -- <command>\n\n${commands.map(formatUsage).join('\n')}`);
  }
  const {values} = parseArgs({
    args,
    options: Object.fromEntries(command.optionNames.map(name => [name, {type: 'string'}])),
  });
  const dependencies = createBaseDependencies(parseConfig(process.env));
  try {
    console.log(await command.run(dependencies, values));
  } finally {
    await dependencies.pool.end();
  }
}

main().catch(reportFatalError);
