import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function WizardProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('business.wizard.progress', { step: stepIndex + 1, total: stepCount })}
      aria-valuemin={1}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      className="flex-row gap-2">
      {range(stepCount).map((index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full ${index <= stepIndex ? 'bg-brand' : 'bg-track'}`}
        />
      ))}
    </View>
  );
}
