import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { SheetTextInput } from './SheetTextInput';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';
import { useRouteChange } from './useRouteChange';

const MAX_SHEET_WIDTH = 560;
const TOP_MARGIN = 24;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet. */
  onClose(): void;
  /** Mounted only while the sheet is open, and outside the screen's React contexts. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet bg-white" />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  useHardwareBack(onClose);
  // A link or a notification can open another screen below the sheet.
  useRouteChange(onClose);

  // The modal also reports the end of the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (modal.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + TOP_MARGIN}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="flex-row items-center gap-2">
            <Text role="heading" aria-level={2} variant="greeting" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} variant="muted" label={t('common.close')} onPress={onClose} />
          </View>
          <InputComponentContext value={SheetTextInput}>{children}</InputComponentContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen ? <OpenSheet {...props} /> : null;
}
