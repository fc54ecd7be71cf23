import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';

/** Places each child in a column of its own on a wide window, and stacks them otherwise. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWideWindow = useIsWideWindow();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View className={isWideWindow ? 'flex-row items-start gap-8' : 'gap-4'}>
      {columns.map((column) => (
        <View key={column.key} className={`gap-4 ${isWideWindow ? 'flex-1' : ''}`}>
          {column}
        </View>
      ))}
    </View>
  );
}
