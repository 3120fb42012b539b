import { START } from '../../../testing/arrange';
import { runUntilSignalled } from '../process';
import { startStandIn } from '../stand-in/stand-in';
import { testEngine } from './database';

/** A server process on the test database named by its argument, with its clock at `START`. */
const server = await startStandIn({ engine: testEngine(process.argv[2]) });
await server.setClock(START);
runUntilSignalled(server);
