import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DarkPage } from '@/components/community/DarkPage';
import { StoredImage } from '@/components/images/StoredImage';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { toImageReference } from '@/domain/images/imageUrl';
import { useImageUri } from '@/hooks/images/useImageUri';

/** Shows one photo whole, since a post's grid crops it. */
export function PostPhotoScreen({ route }: ScreenProps<'PostPhoto'>): ReactNode {
  const { t } = useTranslation();
  const source = useImageUri(toImageReference(route.params.imageId));
  return (
    <LoadablePage title={t('community.photo')} source={source}>
      {(dataUrl) => (
        <DarkPage>
          <StoredImage
            imageUrl={dataUrl}
            label={t('community.photo')}
            contentFit="contain"
            className="mb-16 flex-1"
          />
        </DarkPage>
      )}
    </LoadablePage>
  );
}
