import type { Command } from 'commander';

import { blaming, runUntilSignalled } from '../process';
import { startServer } from '../server';
import { openEnvironment } from './environment';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('start the server with the web app (the default)')
    .action(async () => {
      const environment = await openEnvironment();
      runUntilSignalled(await blaming('HOST and PORT', () => startServer(environment)));
    });
}
