import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { runExpo } from './childProcess';
import { functionsBuildOptions } from './functionsBuildOptions';
import { resolveFromRoot } from './paths';
import { runScript } from './runScript';

const TARGETS = ['functions', 'web', 'ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\//;

function assertProductionSources(bundleName: string, sources: string[]): void {
  // Proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.some((source) => /^\/?domain\//.test(source))) {
    throw new Error(`The ${bundleName} bundle lists no source under domain/.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${bundleName}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

/** Returns the sources that the source maps list, and deletes the maps so that they are not served. */
function extractSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const mapPath = path.join(outputDirectory, fileName);
      const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
      rmSync(mapPath);
      return sources;
    });
}

async function buildFunctions(): Promise<string[]> {
  const { metafile } = await build({
    ...functionsBuildOptions,
    entryPoints: ['functions/index.ts'],
    outfile: 'functions/lib/index.js',
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

async function buildApp(platform: string): Promise<string[]> {
  const directory = resolveFromRoot('dist', platform);
  await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', directory]);
  return extractSources(directory);
}

runScript(async () => {
  const requestedTargets = process.argv.slice(2);
  for (const target of requestedTargets.length > 0 ? requestedTargets : TARGETS) {
    const sources = target === 'functions' ? await buildFunctions() : await buildApp(target);
    assertProductionSources(target, sources);
  }
});
