import { union } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { SPORTS, type Sport } from '@/domain/core/sports';
import { useClub } from '@/hooks/business/useClub';

/** Lists the club's own sports first. */
export function ClubSportField(field: FieldBinding<Sport>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const options = union(business.sports, SPORTS).map((sport) => ({
    value: sport,
    label: t(`common.sports.${sport}`),
  }));
  return <SelectField {...field} label={t('catalogue.fields.sport')} options={options} />;
}
