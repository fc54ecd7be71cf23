import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolveFromRoot } from './paths';

/** Concatenates rules/*.rules into firestore.rules, since the language has no imports. */
export function buildRules(): string {
  const fragments = readdirSync(resolveFromRoot('rules'))
    .filter((fileName) => fileName.endsWith('.rules'))
    .map((fileName) => readFileSync(resolveFromRoot('rules', fileName), 'utf8'));
  const rules = [
    "rules_version = '2';",
    'service cloud.firestore {',
    'match /databases/{database}/documents {',
    ...fragments,
    '}}',
  ].join('\n');
  writeFileSync(resolveFromRoot('firestore.rules'), rules);
  return rules;
}
