import { compact, union, uniq } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '@/components/ui/Chips';
import type { FieldBinding } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { MAX_TAG_LENGTH } from '@/domain/clients/schemas';
import { useClientTags } from '@/hooks/clients/useClientTags';

function parseTags(text: string): string[] {
  return uniq(compact(text.split(',').map((tag) => tag.trim())));
}

/** Chips for the tags in use, and a text field for new ones. Both count towards the value. */
export function TagsField({ value, onChange, error }: FieldBinding<string[]>): ReactNode {
  const { t } = useTranslation();
  const [editedTags, setEditedTags] = useState<string[] | null>(null);
  const [typedText, setTypedText] = useState('');
  const chosenTags = editedTags ?? value;
  const knownTags = union(useClientTags(), chosenTags);
  const hasLongTag = value.some((tag) => tag.length > MAX_TAG_LENGTH);

  function updateTags(tags: string[], text: string): void {
    setEditedTags(tags);
    setTypedText(text);
    onChange(union(tags, parseTags(text)));
  }

  return (
    <>
      {knownTags.length > 0 && (
        <MultiChoiceField
          label={t('clients.form.tags')}
          options={knownTags.map((tag) => ({ value: tag, label: tag }))}
          value={chosenTags}
          onChange={(tags) => updateTags(tags, typedText)}
        />
      )}
      <TextField
        label={t('clients.form.newTags')}
        hint={t('clients.form.newTagsHint')}
        error={hasLongTag ? t('common.validation.maxLength', { limit: MAX_TAG_LENGTH }) : error}
        value={typedText}
        onChange={(text) => updateTags(chosenTags, text)}
      />
    </>
  );
}
