#!/usr/bin/env node
import { Command } from 'commander';

import { description, name, version } from '../../package.json';
import { addBackupCommands } from './commands/backup';
import { addCreditCommands } from './commands/credits';
import { addServeCommand } from './commands/serve';
import { exitWith, keepTicksQuick } from './process';
import { SETTING_HELP } from './settings';

keepTicksQuick();

const settings = Object.entries(SETTING_HELP).map(([key, help]) => `  ${key.padEnd(22)}${help}`);

const program = new Command(name)
  .description(description)
  .version(version)
  .addHelpText('after', ['\nSettings, from the environment:', ...settings].join('\n'));

addServeCommand(program);
addCreditCommands(program);
addBackupCommands(program);

// Commander's own default command would take a mistyped one for its argument.
const typed = process.argv.slice(2);
await program.parseAsync(typed.length > 0 ? typed : ['serve'], { from: 'user' }).catch(exitWith);
