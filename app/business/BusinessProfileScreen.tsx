import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AboutFields } from '@/components/business/AboutFields';
import { describeInvalidFields } from '@/components/business/businessForm';
import { LocationFields } from '@/components/business/LocationFields';
import { OpeningHoursField } from '@/components/business/OpeningHoursField';
import { PhotoGrid } from '@/components/images/PhotoGrid';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { updateBusinessContract } from '@/domain/business/contracts';
import {
  buildFormValues,
  businessFormSchema,
  type BusinessDetails,
} from '@/domain/business/details';
import { MAX_BUSINESS_PHOTO_COUNT, setBusinessPhotosContract } from '@/domain/images/contracts';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveZodForm } from '@/hooks/core/useZodForm';

export function BusinessProfileScreen({ navigation }: ScreenProps<'BusinessProfile'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { business } = useClub();
  const form = useLiveZodForm(businessFormSchema, buildFormValues(business));
  const [editedPhotos, setEditedPhotos] = useState<string[] | null>(null);
  const detailsUpdate = useCallable(updateBusinessContract);
  const photosUpdate = useCallable(setBusinessPhotosContract);
  const { allowExit } = useDiscardGuard(form.formState.isDirty || editedPhotos !== null);
  const businessId = business.id;

  async function saveProfile(details: BusinessDetails): Promise<void> {
    const detailsOutcome = await detailsUpdate.run({ ...details, businessId });
    if (!detailsOutcome.ok) return;
    if (editedPhotos) {
      const photosOutcome = await photosUpdate.run({ businessId, photos: editedPhotos });
      if (!photosOutcome.ok) return;
    }
    allowExit();
    closeScreen();
    showToast(t('business.profile.saved'));
  }

  return (
    <Page
      isWide
      title={t('business.profile.title')}
      actions={
        <IconButton
          icon={Eye}
          label={t('business.profile.preview')}
          onPress={() => navigation.navigate('BusinessPage', { businessId })}
        />
      }
      footer={
        <>
          <ErrorBanner error={detailsUpdate.error ?? photosUpdate.error} />
          <Button
            label={t('common.save')}
            isLoading={form.formState.isSubmitting}
            onPress={form.handleSubmit(saveProfile, () => showToast(describeInvalidFields(form)))}
          />
        </>
      }>
      <Columns>
        <Section title={t('business.profile.about')}>
          <AboutFields form={form} />
          <PhotoGrid
            label={t('business.fields.photos')}
            hint={t('business.fields.photosHint')}
            maxCount={MAX_BUSINESS_PHOTO_COUNT}
            value={editedPhotos ?? business.photos}
            onChange={setEditedPhotos}
          />
        </Section>
        <>
          <Section title={t('business.profile.location')}>
            <LocationFields form={form} />
          </Section>
          <Section title={t('business.hours.title')}>
            <OpeningHoursField form={form} />
            <MenuRow
              icon={CalendarOff}
              label={t('business.closures.title')}
              description={t('business.closures.description')}
              onPress={() => navigation.navigate('ClosedDates')}
            />
          </Section>
        </>
      </Columns>
    </Page>
  );
}
