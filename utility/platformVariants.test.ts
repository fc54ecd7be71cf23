import { readdirSync, readFileSync } from 'node:fs';
import { resolveFromRoot } from '@/scripts/paths';

// TypeScript checks imports against the phone's file only, so it misses an export that the
// browser's variant lacks.

const webVariantPaths = ['api', 'components', 'utility'].flatMap((directory) =>
  readdirSync(resolveFromRoot(directory), { recursive: true })
    .filter((fileName) => fileName.includes('.web.'))
    .map((fileName) => `${directory}/${fileName}`)
);

function listExportedValues(filePath) {
  const source = readFileSync(resolveFromRoot(filePath), 'utf8');
  return [...source.matchAll(/^export (?:async )?(?:function|const|class) (\w+)/gm)]
    .map(([, name]) => name)
    .sort();
}

test.each(webVariantPaths)('%s exports the same values as its phone variant', (filePath) => {
  expect(listExportedValues(filePath)).toEqual(listExportedValues(filePath.replace('.web.', '.')));
});
