import type { Command } from 'commander';

import { backUp, restore } from '../db/backup';
import { databaseFile } from '../db/store';
import { readSettings } from '../settings';

function sqliteFile(): string {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL === undefined) return databaseFile(settings);
  throw new Error('DATABASE_URL is set. For PostgreSQL use pg_dump and pg_restore.');
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('copy the SQLite database; safe while the server runs')
    .action((file: string) => {
      backUp(sqliteFile(), file);
      console.log(`Backed up to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('replace the SQLite database with a backup; stop the server first')
    .action((file: string) => {
      const kept = restore(file, sqliteFile());
      console.log(`Restored ${file}.${kept === null ? '' : ` The replaced database is ${kept}.`}`);
    });
}
