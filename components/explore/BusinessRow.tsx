import { round } from 'es-toolkit/math';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoredImage } from '@/components/images/StoredImage';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { DISTANCE_UNITS, toDisplayDistance } from '@/domain/core/units';
import type { NearbyBusiness } from '@/domain/explore/nearby';
import { useProfile } from '@/hooks/auth/useAccount';
import { useFormatter } from '@/hooks/core/useFormatter';
import { OpenStatusPill } from './OpenStatusPill';

interface BusinessRowProps {
  business: NearbyBusiness;
  now: number;
  onPress(): void;
}

function Thumbnail({ imageUrl }: { imageUrl: string | undefined }): ReactNode {
  const frame = 'h-20 w-20 rounded-thumbnail';
  if (imageUrl) return <StoredImage imageUrl={imageUrl} label="" className={frame} />;
  return (
    <View className={`items-center justify-center bg-brandTint ${frame}`}>
      <Store size={28} color={colors.brandText} />
    </View>
  );
}

export function BusinessRow({ business, now, onPress }: BusinessRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { units } = useProfile();
  const distance = round(toDisplayDistance(business.distanceKm, units), 1);

  return (
    <Row
      title={business.name}
      subtitle={business.sports.map((sport) => t(`common.sports.${sport}`)).join(', ')}
      leading={<Thumbnail imageUrl={business.photos[0]} />}
      onPress={onPress}>
      <Pill icon={MapPin} label={`${formatNumber(distance)} ${DISTANCE_UNITS[units]}`} />
      <OpenStatusPill calendar={business} now={now} />
    </Row>
  );
}
