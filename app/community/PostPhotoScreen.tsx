import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DarkPage } from '@/components/community/DarkPage';
import { StoredImage } from '@/components/images/StoredImage';
import { toImageReference } from '@/domain/images/imageUrl';

/** Shows one photo whole, since a post's grid crops it. */
export function PostPhotoScreen({ route }: ScreenProps<'PostPhoto'>): ReactNode {
  const { t } = useTranslation();
  return (
    <DarkPage>
      <StoredImage
        imageUrl={toImageReference(route.params.imageId)}
        label={t('community.photo')}
        contentFit="contain"
        className="mb-16 flex-1"
      />
    </DarkPage>
  );
}
