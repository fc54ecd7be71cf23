import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountLinks } from '@/components/explore/AccountLinks';
import { isMapAvailable } from '@/components/explore/BusinessMap';
import { OriginPicker } from '@/components/explore/OriginPicker';
import { SearchResults } from '@/components/explore/SearchResults';
import { InboxButton } from '@/components/notices/InboxButton';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useSearchOrigin } from '@/hooks/explore/useSearchOrigin';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin, isLocating } = useSearchOrigin();
  const [isMapShown, setIsMapShown] = useState(false);

  // The city search also shows while locating, since a permission prompt may never be answered.
  if (!origin) {
    return (
      <Page title={t('common.tabs.Explore')}>
        <View className="gap-1">
          <Text variant="section">{t('explore.origin.title')}</Text>
          <Text color="muted">
            {t(isLocating ? 'explore.origin.locating' : 'explore.origin.hint')}
          </Text>
        </View>
        <OriginPicker />
        {isLocating ? <Spinner /> : <AccountLinks />}
      </Page>
    );
  }

  return (
    <Page
      title={t('common.tabs.Explore')}
      layout="fill"
      actions={
        <>
          {isMapAvailable() && (
            <Button
              variant="tinted"
              size="small"
              icon={isMapShown ? ListIcon : MapIcon}
              label={t(isMapShown ? 'explore.list' : 'explore.map')}
              onPress={() => setIsMapShown(!isMapShown)}
            />
          )}
          <InboxButton />
        </>
      }>
      <SearchResults origin={origin} isMapShown={isMapShown} />
    </Page>
  );
}
