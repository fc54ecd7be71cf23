import type { ReactNode } from 'react';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: CardProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className={`gap-3 rounded-sheet border border-line bg-white p-5 ${className}`}>
      {children}
    </Touchable>
  );
}
