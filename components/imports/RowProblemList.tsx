import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { RowProblem } from '@/domain/imports/rowProblem';
import { describeRowProblem } from '@/utility/describeRowProblem';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

export function RowProblemList({
  title,
  problems,
}: {
  title: string;
  problems: RowProblem[];
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (problems.length === 0) return null;

  return (
    <View className="gap-2 rounded-control bg-warningTint p-4">
      <Text role="heading" aria-level={2} variant="strong" color="warning">
        {title}
      </Text>
      {problems.slice(0, visibleCount).map((problem) => (
        <Text key={problem.rowNumber} variant="label">
          {describeRowProblem(problem)}
        </Text>
      ))}
      {visibleCount < problems.length && (
        <Button
          variant="secondary"
          size="small"
          label={t('imports.preview.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
