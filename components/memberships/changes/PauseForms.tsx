import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSchedule } from '@/components/memberships/describeMembership';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormField } from '@/components/ui/FormField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { addToDate } from '@/domain/core/time';
import { pauseChangeSchema, type DeskChange } from '@/domain/memberships/contracts';
import { addPause, endPause } from '@/domain/memberships/pauses';
import { useNow, useToday } from '@/hooks/core/useNow';
import { useZodForm } from '@/hooks/core/useZodForm';
import { ReleasePreview } from './ReleasePreview';
import type { ChangeFormProps } from './types';

type FormProps = ChangeFormProps<DeskChange>;

export function PauseForm({ membership, action, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday(membership.timeZone);
  const { control, handleSubmit } = useZodForm(pauseChangeSchema, {
    kind: 'pause',
    from: today,
    to: addToDate(today, { days: 6 }),
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const pausedMembership = from <= to ? addPause(membership, { from, to }) : membership;

  return (
    <>
      <Text color="muted">{t('memberships.pause.message')}</Text>
      <View className="flex-row gap-3">
        {(['from', 'to'] as const).map((name) => (
          <FormField key={name} control={control} name={name}>
            {(field) => (
              <DateTimeField
                {...field}
                mode="date"
                label={t(`memberships.pause.${name}`)}
                minimumDate={name === 'from' ? today : from}
                className="flex-1"
              />
            )}
          </FormField>
        ))}
      </View>
      <DetailRow label={t('memberships.afterChange')} value={describeSchedule(pausedMembership)} />
      <ReleasePreview changedMembership={pausedMembership}>
        {() => (
          <SubmitButton
            action={action}
            label={t('memberships.pause.confirm')}
            onPress={handleSubmit(onSubmit)}
          />
        )}
      </ReleasePreview>
    </>
  );
}

export function ResumeForm({ membership, action, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const resumedMembership = endPause(membership, useNow());

  return (
    <>
      <Text color="muted">{t('memberships.resume.message')}</Text>
      <DetailRow label={t('memberships.afterChange')} value={describeSchedule(resumedMembership)} />
      <ReleasePreview changedMembership={resumedMembership}>
        {() => (
          <SubmitButton
            action={action}
            label={t('memberships.resume.confirm')}
            onPress={() => onSubmit({ kind: 'resume' })}
          />
        )}
      </ReleasePreview>
    </>
  );
}
