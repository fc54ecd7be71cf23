import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/Chips';
import { DATE_ORDERS } from '@/domain/imports/dates';
import {
  DISTANCE_UNIT_ANSWERS,
  WEIGHT_UNIT_ANSWERS,
  type ImportAnswers,
  type ImportQuestions,
} from '@/domain/imports/readResult';

type Answer = Required<ImportAnswers>[keyof ImportAnswers];

interface ImportQuestionFieldsProps {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange(answers: ImportAnswers): void;
}

/** Asks for what the file does not specify. No option is preselected, so none is assumed. */
export function ImportQuestionFields({
  questions,
  answers,
  onChange,
}: ImportQuestionFieldsProps): ReactNode {
  const { t } = useTranslation();

  function renderQuestion(name: keyof ImportAnswers, values: readonly Answer[]): ReactNode {
    return (
      <ChoiceField
        label={t(`imports.questions.${name}`, { date: questions.ambiguousDate })}
        options={values.map((value) => ({ value, label: t(`imports.answers.${value}`) }))}
        value={answers[name]}
        onChange={(value) => onChange({ ...answers, [name]: value })}
      />
    );
  }

  return (
    <>
      {questions.needsWeightUnit && renderQuestion('weightUnit', WEIGHT_UNIT_ANSWERS)}
      {questions.needsDistanceUnit && renderQuestion('distanceUnit', DISTANCE_UNIT_ANSWERS)}
      {questions.ambiguousDate !== null && renderQuestion('dateOrder', DATE_ORDERS)}
    </>
  );
}
