import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '@/components/ui/Chips';
import type { FieldBinding } from '@/components/ui/FormField';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Option } from '@/components/ui/theme';
import type { Activity, Facility } from '@/domain/catalogue/schemas';
import type { Coverage } from '@/domain/memberships/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCatalogue } from '@/hooks/catalogue/useCatalogue';

/** An archived item is offered only while it is selected, so that it can be deselected. */
function toOptions(items: (Activity | Facility)[], selectedIds: string[]): Option<string>[] {
  return items
    .filter(({ id, archived }) => !archived || selectedIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function CoverageField({ value, onChange, error }: FieldBinding<Coverage>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const catalogue = useCatalogue(business.id);

  return (
    <Section title={t('memberships.editor.coverage')}>
      <SwitchRow
        label={t('memberships.allClasses')}
        description={t('memberships.editor.allClassesHint')}
        value={value.activityIds === null}
        onChange={(coversAll) => onChange({ ...value, activityIds: coversAll ? null : [] })}
      />
      <LoadableView source={catalogue}>
        {({ activities, facilities }) => (
          <>
            {value.activityIds && (
              <MultiChoiceField
                label={t('memberships.editor.classes')}
                error={error}
                options={toOptions(activities, value.activityIds)}
                value={value.activityIds}
                onChange={(activityIds) => onChange({ ...value, activityIds })}
              />
            )}
            {facilities.length > 0 && (
              <MultiChoiceField
                label={t('memberships.editor.rentals')}
                hint={t('memberships.editor.rentalsHint')}
                options={toOptions(facilities, value.facilityIds)}
                value={value.facilityIds}
                onChange={(facilityIds) => onChange({ ...value, facilityIds })}
              />
            )}
          </>
        )}
      </LoadableView>
    </Section>
  );
}
