import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetDialog, type SheetDialogProps } from './SheetDialog';
import { hideToast } from './Toast';
import { useHardwareBack } from './useHardwareBack';
import { useRouteChange } from './useRouteChange';

const MAX_SHEET_WIDTH = 560;
const TOP_MARGIN = 24;

interface SheetProps extends SheetDialogProps {
  isOpen: boolean;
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

function OpenSheet({ onClose, ...dialog }: SheetDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    // Both would cover the sheet.
    Keyboard.dismiss();
    hideToast();

    const presentedModal = modal.current;
    presentedModal?.present();
    // Unmounting alone leaves the sheet on screen if its opening animation has not started.
    return () => presentedModal?.dismiss();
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
        <SheetDialog {...dialog} onClose={onClose} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen ? <OpenSheet {...props} /> : null;
}
