import {buildApp} from './app';
import {parseConfig} from './config';
import {exitWithError} from './exitWithError';
import {listenUntilSignal} from './listen';

async function main(): Promise<void> {
  await listenUntilSignal(await buildApp(parseConfig(process.env)));
}

main().catch(exitWithError);
