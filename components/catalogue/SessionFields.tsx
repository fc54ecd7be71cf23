import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormField } from '@/components/ui/FormField';
import { IntegerField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import type { SessionDetails } from '@/domain/catalogue/contracts';
import { MAX_ADVANCE_DAYS } from '@/domain/catalogue/limits';
import type { Session } from '@/domain/catalogue/schemas';
import { addToDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import type { ClassResources } from '@/hooks/catalogue/useClassResources';
import { useToday } from '@/hooks/core/useNow';
import { InstructorOverlapWarning } from './InstructorOverlapWarning';

interface SessionFieldsProps {
  resources: ClassResources;
  /** The sessions as they would be saved, to check for overlaps of their instructor. */
  plannedSessions: Session[];
  /** Shown between the times and the instructor. */
  children?: ReactNode;
}

function TimeFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SessionDetails>();
  const today = useToday(useClub().business.timeZone);
  return (
    <>
      <View className="flex-row gap-3">
        <FormField control={control} name="date">
          {(field) => (
            <DateTimeField
              {...field}
              mode="date"
              className="flex-[9]"
              label={t('catalogue.fields.date')}
              minimumDate={today}
              maximumDate={addToDate(today, { days: MAX_ADVANCE_DAYS })}
            />
          )}
        </FormField>
        <FormField control={control} name="startTime">
          {(field) => (
            <DateTimeField
              {...field}
              mode="time"
              className="flex-[8]"
              label={t('catalogue.fields.startTime')}
            />
          )}
        </FormField>
      </View>
      <View className="flex-row gap-3">
        <FormField control={control} name="durationMin">
          {(field) => (
            <IntegerField
              {...field}
              className="flex-[9]"
              label={t('catalogue.fields.duration')}
              suffix={t('catalogue.minutes')}
            />
          )}
        </FormField>
        <FormField control={control} name="capacity">
          {(field) => (
            <IntegerField {...field} className="flex-[8]" label={t('catalogue.fields.capacity')} />
          )}
        </FormField>
      </View>
    </>
  );
}

/** The fields that publishing and editing a class share. They need a `FormProvider`. */
export function SessionFields({
  resources,
  plannedSessions,
  children,
}: SessionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState } = useFormContext<SessionDetails>();
  const instructorOptions = resources.staffMembers.map((member) => ({
    value: member.userId,
    label: member.displayName,
    description: t(`common.roles.${member.role}`),
  }));
  const facilityOptions = resources.facilities
    .filter(({ id, archived }) => !archived || id === formState.defaultValues?.facilityId)
    .map((facility) => ({ value: facility.id, label: facility.name }));

  return (
    <>
      <TimeFields />
      {children}
      <FormField control={control} name="instructorId">
        {(field) => (
          <>
            <SelectField
              {...field}
              label={t('catalogue.fields.instructor')}
              options={[
                { value: null, label: t('catalogue.fields.noInstructor') },
                ...instructorOptions,
              ]}
            />
            {field.value !== null && plannedSessions.length > 0 && (
              <InstructorOverlapWarning
                instructorId={field.value}
                plannedSessions={plannedSessions}
              />
            )}
          </>
        )}
      </FormField>
      {facilityOptions.length > 0 && (
        <FormField control={control} name="facilityId">
          {(field) => (
            <SelectField
              {...field}
              label={t('catalogue.fields.facility')}
              hint={t('catalogue.fields.facilityHint')}
              options={[
                { value: null, label: t('catalogue.fields.noFacility') },
                ...facilityOptions,
              ]}
            />
          )}
        </FormField>
      )}
    </>
  );
}
