import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { ClubSportField } from '@/components/catalogue/ClubSportField';
import { ItemEditorPage } from '@/components/catalogue/ItemEditorPage';
import { PriceField } from '@/components/catalogue/PriceField';
import { Banner } from '@/components/ui/Banner';
import { FormField } from '@/components/ui/FormField';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { IntegerField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { activityDetailsSchema, saveActivityContract } from '@/domain/catalogue/contracts';
import { activityCollection, type Activity } from '@/domain/catalogue/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useLiveZodForm } from '@/hooks/core/useZodForm';

const NEW_ACTIVITY = { name: '', durationMin: 60, capacity: 12, archived: false };

function ActivityForm({ activity }: { activity?: Activity }): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const form = useLiveZodForm(
    activityDetailsSchema,
    activity ?? { ...NEW_ACTIVITY, sport: business.sports[0] }
  );
  const saving = useCallable(saveActivityContract);
  const { control } = form;

  return (
    <ItemEditorPage
      kind="activity"
      item={activity}
      form={form}
      error={saving.error}
      onSave={(details) =>
        saving.run({ ...details, businessId: business.id, id: activity?.id ?? null })
      }>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('catalogue.fields.name')}
            placeholder={t('catalogue.activity.example')}
          />
        )}
      </FormField>
      <FormField control={control} name="sport">
        {(field) => <ClubSportField {...field} />}
      </FormField>
      <View className="flex-row gap-3">
        <FormField control={control} name="durationMin">
          {(field) => (
            <IntegerField
              {...field}
              className="flex-1"
              label={t('catalogue.fields.duration')}
              suffix={t('catalogue.minutes')}
            />
          )}
        </FormField>
        <FormField control={control} name="capacity">
          {(field) => (
            <IntegerField {...field} className="flex-1" label={t('catalogue.fields.capacity')} />
          )}
        </FormField>
      </View>
      <FormField control={control} name="priceCents">
        {(field) => <PriceField {...field} label={t('catalogue.fields.price')} />}
      </FormField>
      {activity && <Banner message={t('catalogue.activity.editHint')} />}
    </ItemEditorPage>
  );
}

export function CatalogueActivityEditorScreen({
  route,
}: ScreenProps<'CatalogueActivityEditor'>): ReactNode {
  const { t } = useTranslation();
  const activityId = route.params?.activityId ?? null;
  const activity = useLiveDocument(activityCollection, activityId);
  if (activityId === null) return <ActivityForm />;
  return (
    <LoadablePage title={t('catalogue.activity.edit')} source={activity}>
      {(data) => <ActivityForm activity={data} />}
    </LoadablePage>
  );
}
