import { z } from 'zod';
import { idSchema } from '@/domain/core/fields';

const ID_PATTERN = z.toJSONSchema(idSchema).pattern;
/** Values that identify a document without having the form of an ID. */
const TOKEN_FIELD_PATHS = ['receipt', 'qrToken', 'photos.0'];
const UNBOUNDED_QUANTIFIER = /[*+]|,}/;

function listSubschemas(schema, keys) {
  const alternatives = [...(schema.anyOf ?? []), ...(schema.oneOf ?? [])];
  if (alternatives.length > 0) {
    return alternatives.flatMap((option) => listSubschemas(option, keys));
  }

  const children = schema.items ? [['0', schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path: keys.join('.'), schema },
    ...children.flatMap(([key, child]) => listSubschemas(child, [...keys, key])),
  ];
}

/** Lists every field of the input, in each branch of a union, with its JSON Schema. */
function listInputFields(contract) {
  return listSubschemas(z.toJSONSchema(contract.input, { io: 'input' }), []);
}

function isBoundedPattern(pattern = '') {
  return pattern.startsWith('^') && pattern.endsWith('$') && !UNBOUNDED_QUANTIFIER.test(pattern);
}

function isBounded(schema) {
  if ('enum' in schema || 'const' in schema) return true;
  return [schema.type].flat().every((type) => {
    if (type === 'string') return 'maxLength' in schema || isBoundedPattern(schema.pattern);
    if (type === 'array') return 'maxItems' in schema;
    if (type === 'object') return !schema.additionalProperties;
    return ['number', 'integer', 'boolean', 'null'].includes(type);
  });
}

export function listUnboundedPaths(contract) {
  return listInputFields(contract)
    .filter(({ schema }) => !isBounded(schema))
    .map(({ path }) => path);
}

/** Omits `requestId`, which names no document: the server scopes it to the caller or the club. */
export function listIdPaths(contract) {
  const paths = listInputFields(contract)
    .filter(({ path, schema }) => schema.pattern === ID_PATTERN || TOKEN_FIELD_PATHS.includes(path))
    .map(({ path }) => path);
  return [...new Set(paths)].filter((path) => path !== 'requestId');
}
