import { readFileSync } from 'node:fs';
import { inferClientColumns } from '@/domain/imports/clients/columns';
import { parseClientTable, readClients } from '@/domain/imports/clients/readClients';
import { decodeFileText } from '@/domain/imports/fileText';
import { inferHistoryColumns } from '@/domain/imports/history/columns';
import { parseHistoryTable, readHistory } from '@/domain/imports/history/readHistory';
import { resolveFromRoot } from '@/scripts/paths';

export function getFixturePath(fileName) {
  return resolveFromRoot('test/fixtures', fileName);
}

export function readFixture(fileName) {
  return decodeFileText(readFileSync(getFixturePath(fileName)));
}

export async function readHistoryText(text, answers = {}, timeZone = 'Europe/Madrid') {
  const table = await parseHistoryTable(text);
  return readHistory(table, inferHistoryColumns(table.header), {
    timeZone,
    now: Date.UTC(2027, 0, 1),
    answers,
  });
}

export async function readClientsText(text, answers = {}) {
  const table = await parseClientTable(text);
  return readClients(table, inferClientColumns(table.header), answers);
}
