import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { addClientNoteContract } from '@/domain/clients/contracts';
import { clientNoteSchema, type Client } from '@/domain/clients/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useZodForm } from '@/hooks/core/useZodForm';

const noteFormSchema = clientNoteSchema.pick({ text: true });

export function NoteForm({ client, onClose }: { client: Client; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const addNote = useCallable(addClientNoteContract);
  const form = useZodForm(noteFormSchema, { text: '' });
  useDiscardGuard(form.formState.isDirty);

  const submitNote = form.handleSubmit(async ({ text }) => {
    const outcome = await addNote.run({ businessId: client.businessId, clientId: client.id, text });
    if (outcome.ok) onClose();
  });

  return (
    <>
      <FormField control={form.control} name="text">
        {(field) => (
          <TextField
            {...field}
            multiline
            autoFocus
            label={t('clients.notes.label')}
            hint={t('clients.notes.hint')}
          />
        )}
      </FormField>
      <ErrorBanner error={addNote.error} />
      <View className="flex-row justify-end gap-3">
        <Button
          size="small"
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={onClose}
        />
        <Button
          size="small"
          label={t('clients.notes.save')}
          isLoading={addNote.isPending}
          onPress={submitNote}
        />
      </View>
    </>
  );
}
