import { readdirSync, readFileSync } from 'node:fs';
import { resolveFromRoot } from '@/scripts/paths';

const ROUTE_TABLE_FILE = /\b(screens|tabs)\.ts$/;
const ROUTE_DEFINITION = /^ {2}(\w+): \{\s+component:[^}]*path: '([^']*)'[^}]*\}/gm;

/** Reads the route tables as text, since importing them would load React Native. */
export function listRoutes() {
  return readdirSync(resolveFromRoot('app'), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => ROUTE_TABLE_FILE.test(filePath))
    .map((filePath) => readFileSync(resolveFromRoot('app', filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(ROUTE_DEFINITION)])
    .map(([definition, name, path]) => ({
      name,
      path,
      isStaffOnly: definition.includes('minimumRole'),
    }));
}
