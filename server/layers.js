import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import importPlugin from 'eslint-plugin-import';

const SOURCE = join(import.meta.dirname, 'src');

/** From the top down. A feature may import only those after it. */
const FEATURES = [
  'assistants',
  'scan',
  'export',
  'revenue',
  'signups',
  'messages',
  'listing',
  'attendance',
  'forms',
  'bookings',
  'seats',
  'schedule',
  'money',
  'clients',
  'credits',
  'accounts',
  'idempotency',
];

const LAYERS = [
  'stand-in',
  'commands',
  'routes',
  'pages',
  'mcp',
  'http',
  'workflows',
  ...FEATURES.map((feature) => `features/${feature}`),
  'db',
  'gateways',
];

const unplaced = readdirSync(join(SOURCE, 'features')).filter((name) => !FEATURES.includes(name));
if (unplaced.length > 0) throw new Error(`Place ${unplaced.join(', ')} in server/layers.js.`);

const zones = LAYERS.slice(1).map((layer, above) => ({
  target: layer,
  from: LAYERS.slice(0, above + 1),
  message: `Imports go down only. See the order in server/layers.js.`,
}));

/** @type {import('eslint').Linter.Config} */
export const serverLayers = {
  files: ['server/src/**/*.{ts,tsx}'],
  plugins: { import: importPlugin },
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
  rules: { 'import/no-restricted-paths': ['error', { basePath: SOURCE, zones }] },
};
