import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { SheetTextInput } from './SheetTextInput';
import { Text } from './Text';
import { useDialogKeyboard } from './useDialogKeyboard';

export interface SheetDialogProps {
  title: string;
  /** Called when the user dismisses the sheet. */
  onClose(): void;
  /** Mounted only while the sheet is open, and outside the screen's React contexts. */
  children: ReactNode;
}

/** The title, close button and content of a sheet. */
export function SheetDialog({ title, onClose, children }: SheetDialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dialog = useRef<View>(null);
  useDialogKeyboard(dialog, onClose);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      className="gap-4 px-4 web:outline-none"
      style={{ paddingBottom: insets.bottom + 16 }}>
      <View className="flex-row items-start gap-2">
        <Text role="heading" aria-level={2} variant="greeting" className="min-w-0 flex-1 pt-2">
          {title}
        </Text>
        <IconButton icon={X} variant="muted" label={t('common.close')} onPress={onClose} />
      </View>
      <InputComponentContext value={SheetTextInput}>{children}</InputComponentContext>
    </View>
  );
}
