import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ClubSportField } from '@/components/catalogue/ClubSportField';
import { ItemEditorPage } from '@/components/catalogue/ItemEditorPage';
import { PriceField } from '@/components/catalogue/PriceField';
import { FormField } from '@/components/ui/FormField';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { IntegerField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { facilityDetailsSchema, saveFacilityContract } from '@/domain/catalogue/contracts';
import { facilityCollection, type Facility } from '@/domain/catalogue/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useFacilities } from '@/hooks/catalogue/useCatalogue';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useLiveZodForm } from '@/hooks/core/useZodForm';

const NEW_FACILITY = { slotMinutes: 60, archived: false };

function FacilityForm({ facility }: { facility?: Facility }): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  // A club's courts are usually alike, so a new one starts from the settings of the last.
  const template = useFacilities(business.id)
    .data?.filter(({ archived }) => !archived)
    .at(-1);
  const form = useLiveZodForm(
    facilityDetailsSchema,
    facility ?? { ...NEW_FACILITY, sport: business.sports[0], ...template, name: '' }
  );
  const saving = useCallable(saveFacilityContract);
  const { control } = form;

  return (
    <ItemEditorPage
      kind="facility"
      item={facility}
      form={form}
      error={saving.error}
      onSave={(details) =>
        saving.run({ ...details, businessId: business.id, id: facility?.id ?? null })
      }>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('catalogue.fields.name')}
            placeholder={t('catalogue.facility.example')}
          />
        )}
      </FormField>
      <FormField control={control} name="sport">
        {(field) => <ClubSportField {...field} />}
      </FormField>
      <FormField control={control} name="slotMinutes">
        {(field) => (
          <IntegerField
            {...field}
            label={t('catalogue.fields.slotLength')}
            hint={t('catalogue.fields.slotLengthHint')}
            suffix={t('catalogue.minutes')}
          />
        )}
      </FormField>
      <FormField control={control} name="pricePerSlotCents">
        {(field) => <PriceField {...field} label={t('catalogue.fields.slotPrice')} />}
      </FormField>
    </ItemEditorPage>
  );
}

export function FacilityEditorScreen({ route }: ScreenProps<'FacilityEditor'>): ReactNode {
  const { t } = useTranslation();
  const facilityId = route.params?.facilityId ?? null;
  const facility = useLiveDocument(facilityCollection, facilityId);
  if (facilityId === null) return <FacilityForm />;
  return (
    <LoadablePage title={t('catalogue.facility.edit')} source={facility}>
      {(data) => <FacilityForm facility={data} />}
    </LoadablePage>
  );
}
