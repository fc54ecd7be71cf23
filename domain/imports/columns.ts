import { normalizeText } from '@/domain/core/text';

/** The index of the column that holds each field. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

/** A title means `field` when it matches every pattern. A null field excludes the title. */
export type ColumnRule<Field extends string> = [field: Field | null, ...patterns: RegExp[]];

const MAX_TITLE_LENGTH = 60;

/** Reduces `weight_kg`, `weightKg` and `Weight (kg)` to `weight kg`. */
export function normalizeTitle(title: string): string {
  const spacedTitle = title.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeText(spacedTitle.replace(/[_\-.,:*/'’()[\]]/g, ' ')).normalize('NFC');
}

/** The first matching rule gives a title its field. Of several titles, the shortest takes it. */
export function inferColumns<Field extends string>(
  header: string[],
  rules: ColumnRule<Field>[]
): ColumnMapping<Field> {
  const titles = header
    .map((title, index) => ({ text: normalizeTitle(title), index }))
    .filter(({ text }) => text.length <= MAX_TITLE_LENGTH && !/["{<=;|]/.test(text))
    .sort((first, second) => first.text.length - second.text.length);

  const columns: ColumnMapping<Field> = {};
  for (const { text, index } of titles) {
    const rule = rules.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(text)));
    const field = rule?.[0];
    if (field) columns[field] ??= index;
  }
  return columns;
}

export function listIgnoredColumns(header: string[], columns: ColumnMapping<string>): string[] {
  const mappedIndexes = Object.values(columns);
  return header.filter((title, index) => title !== '' && !mappedIndexes.includes(index));
}
