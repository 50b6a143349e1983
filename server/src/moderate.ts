import {parseConfig} from './config';
import {withDatabase} from './database/connection';
import {exitWithError} from './exitWithError';
import {runModerationCommand} from './moderationCommand';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const lines = await withDatabase(config.databaseUrl, console.error, database =>
    runModerationCommand(database, config.imageDirectory, process.argv.slice(2)),
  );
  for (const line of lines) {
    console.log(line);
  }
}

main().catch(exitWithError);
