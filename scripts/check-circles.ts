import { execFileSync } from 'node:child_process';

import { build } from 'esbuild';

type ImportGraph = Map<string, string[]>;

/** What each source file loads at run time. Type-only imports cannot make a circle. */
async function readImportGraph(): Promise<ImportGraph> {
  const files = execFileSync('git', ['ls-files', '*.ts', '*.tsx'], { encoding: 'utf8' });
  const { metafile } = await build({
    entryPoints: files.split('\n').filter((file) => file !== '' && !file.endsWith('.d.ts')),
    bundle: true,
    splitting: true,
    format: 'esm',
    packages: 'external',
    external: ['*.png'],
    outdir: '.cache/circles',
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  return new Map(
    Object.entries(metafile.inputs).map(([file, { imports }]) => [
      file,
      imports.map(({ path }) => path),
    ]),
  );
}

function findCircles(graph: ImportGraph): string[][] {
  const circles: string[][] = [];
  const finished = new Set<string>();
  function visit(file: string, trail: string[]): void {
    if (trail.includes(file)) {
      circles.push([...trail.slice(trail.indexOf(file)), file]);
    } else if (!finished.has(file)) {
      for (const next of graph.get(file) ?? []) visit(next, [...trail, file]);
      finished.add(file);
    }
  }
  for (const file of graph.keys()) visit(file, []);
  return circles;
}

for (const circle of findCircles(await readImportGraph())) {
  console.error(`Import circle:\n  ${circle.join('\n  → ')}`);
  process.exitCode = 1;
}
