import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { deleteClientNoteContract } from '@/domain/clients/contracts';
import type { Client, ClientNote } from '@/domain/clients/schemas';
import { toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useClientNotes } from '@/hooks/clients/useClientNotes';
import { useCallable } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { NoteForm } from './NoteForm';

function NoteCard({ note }: { note: ClientNote }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const deleteNote = useCallable(deleteClientNoteContract);
  const date = formatDate(toLocalDate(note.createdAt, useClub().business.timeZone));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.notes.deleteTitle'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const outcome = await deleteNote.run({ businessId: note.businessId, noteId: note.id });
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <View className="flex-row items-start rounded-control bg-surface p-1">
      <View className="flex-1 gap-1.5 p-3">
        <Text selectable>{note.text}</Text>
        <Text variant="caption" color="muted">
          {`${note.authorName || t('common.deletedUser')} · ${date}`}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        variant="muted"
        label={t('clients.notes.delete')}
        isDisabled={deleteNote.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

export function ClientNotes({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const source = useClientNotes(client);
  const [isAdding, setIsAdding] = useState(false);
  const addLink = { label: t('clients.notes.add'), onPress: () => setIsAdding(true) };

  return (
    <Section title={t('clients.notes.title')} link={isAdding ? undefined : addLink}>
      {isAdding && <NoteForm client={client} onClose={() => setIsAdding(false)} />}
      <LoadableView source={source}>
        {(notes) => (
          <>
            {notes.map((note) => (
              <NoteCard key={note.id} note={note} />
            ))}
            {notes.length === 0 && !isAdding && (
              <Text variant="label" color="muted">
                {t('clients.notes.empty')}
              </Text>
            )}
            {source.hasMore && (
              <Button variant="plain" label={t('clients.showMore')} onPress={source.loadMore} />
            )}
          </>
        )}
      </LoadableView>
    </Section>
  );
}
