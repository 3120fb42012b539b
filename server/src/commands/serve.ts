import type { Command } from 'commander';

import { runUntilSignalled } from '../process';
import { startServer } from '../server';
import { openEnvironment } from './environment';

export function addServeCommand(program: Command): void {
  program
    .command('serve', { isDefault: true })
    .description('start the server with the web app')
    .action(async () => {
      runUntilSignalled(await startServer(await openEnvironment()));
    });
}
