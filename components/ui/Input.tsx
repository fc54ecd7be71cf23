import { createContext, useContext, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from './theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };
export type InputComponent = ComponentType<InputProps>;

/** A sheet overrides the component, since it must know which of its inputs has the focus. */
export const InputComponentContext = createContext<InputComponent>(TextInput);

/** The unframed text input inside every field. */
export function Input({ className = '', ...props }: InputProps): ReactNode {
  const Component = useContext(InputComponentContext);
  return (
    // eslint-disable-next-line react-hooks/static-components -- The context holds a module-level component.
    <Component
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={1.6}
      className={`min-w-0 font-medium text-input text-ink web:outline-none web:placeholder-shown:text-ink ${className}`}
      {...props}
    />
  );
}
