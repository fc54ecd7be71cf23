import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Coordinates } from '@/domain/business/coordinates';
import { usePositionRequest } from '@/hooks/explore/usePositionRequest';

/** Reads the device's position on request, and explains a failure. */
export function PositionButton({
  onLocate,
}: {
  onLocate(coordinates: Coordinates): void;
}): ReactNode {
  const { t } = useTranslation();
  const { requestPosition, isPending, failure } = usePositionRequest();
  const canOpenSettings = failure === 'denied' && Platform.OS !== 'web';
  const settingsAction = {
    label: t('explore.position.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  async function locateDevice(): Promise<void> {
    const coordinates = await requestPosition();
    if (coordinates) onLocate(coordinates);
  }

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon={LocateFixed}
        label={t('explore.position.use')}
        isLoading={isPending}
        onPress={locateDevice}
      />
      {failure && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          message={t(`explore.position.${failure}`)}
          action={canOpenSettings ? settingsAction : undefined}
        />
      )}
    </>
  );
}
