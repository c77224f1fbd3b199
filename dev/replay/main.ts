import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { replayTrace } from './replayTrace';
import { parseTrace } from './traceFile';

async function replayFiles(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run replay -- FILE.csv ...');
    process.exitCode = 2;
  }
  for (const path of paths) {
    try {
      // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
      const csv = await readFile(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
      console.log(JSON.stringify(await replayTrace(parseTrace(csv))));
    } catch (error) {
      console.error(`${path}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
