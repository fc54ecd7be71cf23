import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DistanceField } from '@/components/ui/DistanceField';
import { DurationField } from '@/components/ui/DurationField';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/IconTile';
import { IntegerField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import { TextField } from '@/components/ui/TextField';
import type { ActivityForm } from '@/domain/activity/activityForm';
import { formatPaceOrSpeed } from '@/domain/activity/pace';
import { SPORTS } from '@/domain/core/sports';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { LogStartFields } from './LogStartFields';

interface ActivityFieldsProps {
  control: Control<ActivityForm, unknown, ActivityForm>;
  today: string;
  /** Only a recorded activity has a moving time. */
  hasMovingTime: boolean;
}

export function ActivityFields({ control, today, hasMovingTime }: ActivityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useProfile();
  const formatter = useFormatter();
  const rate = useWatch({
    control,
    compute: (form: ActivityForm) => formatPaceOrSpeed(form, units, formatter),
  });
  const rateText = rate ? `${t(`activity.figures.${rate.name}`)}: ${rate.text}` : undefined;
  const sportOptions = SPORTS.map((sport) => ({
    value: sport,
    label: t(`common.sports.${sport}`),
    leading: <IconTile icon={SPORT_ICONS[sport]} />,
  }));

  return (
    <>
      <FormField control={control} name="sportType">
        {(field) => (
          <SelectField {...field} label={t('activity.editor.sport')} options={sportOptions} />
        )}
      </FormField>
      <LogStartFields control={control} today={today} />
      <FormField control={control} name="durationSeconds">
        {(field) => <DurationField {...field} label={t('activity.figures.duration')} />}
      </FormField>
      {hasMovingTime && (
        <FormField control={control} name="movingSeconds">
          {(field) => <DurationField {...field} label={t('activity.figures.movingTime')} />}
        </FormField>
      )}
      <FormField control={control} name="distanceKm">
        {(field) => (
          <DistanceField {...field} label={t('activity.editor.distance')} hint={rateText} />
        )}
      </FormField>
      <FormField control={control} name="kcal">
        {(field) => <IntegerField {...field} label={t('activity.editor.kcal')} suffix="kcal" />}
      </FormField>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('activity.editor.name')} />}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <TextField {...field} label={t('activity.editor.note')} multiline />}
      </FormField>
    </>
  );
}
