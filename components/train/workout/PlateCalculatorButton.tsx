import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSetIssue } from '@/components/train/editor/setTexts';
import { ChoiceField, MultiChoiceField } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { CodecField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { createWeightCodec } from '@/components/ui/unitCodecs';
import { toDisplayWeight, WEIGHT_UNITS, type UnitSystem } from '@/domain/core/units';
import { BLANK_VALUES } from '@/domain/train/draft';
import { BAR_WEIGHTS, calculateBarbellLoad, PLATE_WEIGHTS } from '@/domain/train/plates';
import { findValueIssue } from '@/domain/train/validation';
import { useFormatter } from '@/hooks/core/useFormatter';
import { updateBarbellSetup, useTrainingSettingsStore } from '@/store/trainingSettings';
import { BarbellDiagram } from './BarbellDiagram';

interface PlateCalculatorProps {
  /** The weight with which the calculator opens. */
  weightKg: number | null;
  units: UnitSystem;
}

function PlateCalculator({ weightKg, units }: PlateCalculatorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(units);
  const setup = useTrainingSettingsStore((state) => state.barbellSetups[units]);
  const [targetKg, setTargetKg] = useState(weightKg);
  const issue = findValueIssue({ ...BLANK_VALUES, weightKg: targetKg });
  const targetWeight =
    targetKg === null || issue ? setup.barWeight : toDisplayWeight(targetKg, units);

  return (
    <>
      <CodecField
        label={t('train.plates.total')}
        suffix={WEIGHT_UNITS[units]}
        codec={createWeightCodec(units, formatter)}
        error={issue ? describeSetIssue(issue, formatter) : undefined}
        value={targetKg}
        onChange={setTargetKg}
      />
      <BarbellDiagram load={calculateBarbellLoad(targetWeight, setup)} units={units} />
      <ChoiceField
        label={t('train.plates.bar')}
        options={BAR_WEIGHTS[units].map((value) => ({
          value,
          label: value > 0 ? `${value} ${WEIGHT_UNITS[units]}` : t('train.plates.noBar'),
        }))}
        value={setup.barWeight}
        onChange={(barWeight) => updateBarbellSetup(units, { barWeight })}
      />
      <MultiChoiceField
        label={t('train.plates.available', { unit: WEIGHT_UNITS[units] })}
        options={PLATE_WEIGHTS[units].map((value) => ({
          value,
          label: formatter.formatNumber(value),
        }))}
        value={setup.plateWeights}
        onChange={(plateWeights) => updateBarbellSetup(units, { plateWeights })}
      />
    </>
  );
}

export function PlateCalculatorButton(props: PlateCalculatorProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Calculator}
        variant="muted"
        label={t('train.plates.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('train.plates.title')} onClose={() => setIsOpen(false)}>
        <PlateCalculator {...props} />
      </Sheet>
    </>
  );
}
