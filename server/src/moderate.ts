import {parseConfig} from './config';
import {createDatabase, createPool} from './database/connection';
import {exitWithError} from './exitWithError';
import {runModerationCommand} from './moderationCommand';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const database = createDatabase(createPool(config.databaseUrl, console.error));
  for (const line of await runModerationCommand(database, config.imageDirectory, process.argv.slice(2))) {
    console.log(line);
  }
  await database.destroy();
}

main().catch(exitWithError);
