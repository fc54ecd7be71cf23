import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StoredImage } from '@/components/images/StoredImage';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Business } from '@/domain/business/schemas';
import { useNow } from '@/hooks/core/useNow';
import { OpenStatusPill } from './OpenStatusPill';

function PhotoStrip({ photos }: { photos: string[] }): ReactNode {
  const { t } = useTranslation();
  const isScrollable = photos.length > 1;
  const images = photos.map((imageUrl, index) => (
    <StoredImage
      key={imageUrl}
      imageUrl={imageUrl}
      label={t('images.photo', { position: index + 1, total: photos.length })}
      className={`h-44 rounded-control ${isScrollable ? 'w-72' : 'w-full'}`}
    />
  ));
  if (!isScrollable) return images;

  return (
    <ScrollView horizontal tabIndex={0} className="-mx-4 grow-0">
      <View className="flex-row gap-3 px-4">{images}</View>
    </ScrollView>
  );
}

export function BusinessOverview({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <PhotoStrip photos={business.photos} />
      <View className="gap-2">
        <Text role="heading" variant="title">
          {business.name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <MapPin size={16} color={colors.muted} />
          <Text selectable variant="label" color="muted" className="flex-1">
            {`${business.address}, ${business.city}`}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <OpenStatusPill calendar={business} now={now} />
          {business.sports.map((sport) => (
            <Pill key={sport} tone="brand" label={t(`common.sports.${sport}`)} />
          ))}
        </View>
      </View>
      {business.description !== '' && <Text>{business.description}</Text>}
    </>
  );
}
