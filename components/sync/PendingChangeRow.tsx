import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { sportSchema } from '@/domain/core/sports';
import type { PendingChange } from '@/domain/sync/SyncEngine';
import { useAction } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { getSyncEngine } from '@/store/records';
import { describeRefusal } from '@/utility/describeRefusal';

/** The fields by which a user recognizes a record, whichever collection it is in. */
const recordLabelSchema = z
  .object({ name: z.string().nullable(), foodName: z.string(), sportType: sportSchema })
  .partial()
  .catch({});

export function PendingChangeRow({ change, confirmedRecord, refusal }: PendingChange): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const discardChange = useAction(() => getSyncEngine().discardChange(change));
  const { name, foodName, sportType } = recordLabelSchema.parse(change.record ?? confirmedRecord);
  const typeName = t(`sync.recordTypes.${change.collectionName}` as ParseKeys);
  const title = name ?? foodName ?? (sportType ? t(`common.sports.${sportType}`) : typeName);

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t(confirmedRecord ? 'sync.discardEdit' : 'sync.discardNew', { name: title }),
      confirmLabel: t('common.discard.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await discardChange.run();
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <Row
      title={title}
      subtitle={`${typeName} · ${formatDateTime(change.updatedAt)}`}
      leading={
        refusal ? <IconTile icon={CloudAlert} /> : <IconTile icon={CloudUpload} tone="neutral" />
      }
      actions={
        refusal && (
          <IconButton
            icon={Trash}
            variant="muted"
            label={t('sync.discard', { name: title })}
            onPress={handleDiscard}
          />
        )
      }>
      {refusal ? (
        <Pill tone="brand" label={t('sync.refused')} />
      ) : (
        <Pill label={t('sync.waiting')} />
      )}
      {change.record === null && <Pill tone="warning" label={t('sync.deletion')} />}
      {refusal && (
        <Text variant="caption" color="muted" className="w-full">
          {describeRefusal(refusal)}
        </Text>
      )}
    </Row>
  );
}
