import { TextInput } from 'react-native';
import type { InputComponent } from './Input';

/** A browser keeps the focused input visible by itself, and BottomSheetTextInput throws there. */
export const SheetTextInput: InputComponent = TextInput;
