import { useIsFocused, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArrivalMatches } from '@/components/desk/ArrivalMatches';
import { QrCamera } from '@/components/desk/QrCamera';
import { ScanResultSheet } from '@/components/desk/ScanResultSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Page } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { qrTokenSchema } from '@/domain/bookings/schemas';
import { useHasRole } from '@/hooks/business/useClub';
import { useIsForeground } from '@/hooks/core/useIsForeground';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { useScanner } from '@/hooks/desk/useScanner';

export function ScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');
  const scanner = useScanner();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWideWindow = useIsWideWindow();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  function checkInToken(qrToken: string): void {
    setSearchText('');
    scanner.scanCode(qrToken);
  }

  // A handheld scanner types the code into the focused field.
  function handleSearchChange(text: string): void {
    if (qrTokenSchema.safeParse(text.trim()).success) checkInToken(text);
    else setSearchText(text);
  }

  const walkInButton = (
    <Button
      variant="tinted"
      icon={UserPlus}
      label={t('desk.walkIn.title')}
      onPress={() => navigation.navigate('WalkIn')}
    />
  );
  return (
    <Page
      isWide
      title={t('common.tabs.Scanner')}
      toolbar={
        <SearchField
          label={t('desk.scanner.search')}
          value={searchText}
          onChange={handleSearchChange}
        />
      }
      footer={isManager && walkInButton}>
      <Columns>
        {(isWideWindow || !isSearching) && (
          <>
            <QrCamera isActive={isFocused && isForeground} onDetect={scanner.handleDetection} />
            <Text variant="label" color="muted" className="text-center">
              {t('desk.scanner.hint')}
            </Text>
          </>
        )}
        <ArrivalMatches
          searchText={searchText}
          onSelect={(booking) => checkInToken(booking.qrToken)}
        />
      </Columns>
      <ScanResultSheet scanner={scanner} />
    </Page>
  );
}
