import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface TouchableProps {
  onPress?: () => void;
  className: string;
  children: ReactNode;
}

/** A container that is a button when it has `onPress`, and a plain view otherwise. */
export function Touchable({ onPress, className, children }: TouchableProps): ReactNode {
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
