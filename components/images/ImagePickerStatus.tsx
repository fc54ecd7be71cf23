import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { ImagePicker } from '@/hooks/images/useImagePicker';

/** Explains why `picker` is disabled or has failed, and renders nothing otherwise. */
export function ImagePickerStatus({ picker }: { picker: ImagePicker }): ReactNode {
  const { t } = useTranslation();
  if (!picker.isPermissionDenied) return <ErrorBanner error={picker.error} />;
  return (
    <Banner
      icon={ImageOff}
      message={t('images.permissionDenied')}
      action={{ label: t('images.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
