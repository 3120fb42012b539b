#!/usr/bin/env node
import { Command } from 'commander';

import { description, name, version } from '../../package.json';
import { addCreditCommands } from './commands/credits';
import { addServeCommand } from './commands/serve';
import { exitWith } from './process';

const program = new Command(name).description(description).version(version);

addServeCommand(program);
addCreditCommands(program);

await program.parseAsync().catch(exitWith);
