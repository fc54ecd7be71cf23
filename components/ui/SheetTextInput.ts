import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { InputComponent } from './Input';

/** Tells its sheet about the keyboard, so that the sheet moves above it. */
export const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as InputComponent;
