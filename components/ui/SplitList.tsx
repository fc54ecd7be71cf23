import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { List } from './List';
import { SectionTitle } from './Section';

/** The width of the first column on a wide window. */
export const SIDE_COLUMN_CLASS = 'w-2/5 min-w-80';

type SplitListProps<T extends { id: string }> = ComponentProps<typeof List<T>> & {
  /** Stays directly above the items. */
  heading?: string;
};

/** A `List` whose header and footer move into a column beside the items on a wide window. */
export function SplitList<T extends { id: string }>({
  header,
  footer,
  heading,
  ...list
}: SplitListProps<T>): ReactNode {
  const isWideWindow = useIsWideWindow();
  const headingText = heading ? <SectionTitle title={heading} className="mt-2" /> : null;

  if (!isWideWindow) {
    return (
      <List
        {...list}
        header={
          <>
            {header}
            {headingText}
          </>
        }
        footer={footer}
      />
    );
  }

  return (
    <View className="flex-1 flex-row">
      <View className={SIDE_COLUMN_CLASS}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-4 pb-4">
            {header}
            {footer}
          </View>
        </ScrollView>
      </View>
      <View className="flex-1">
        <List {...list} header={headingText} />
      </View>
    </View>
  );
}
