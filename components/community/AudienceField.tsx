import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DescribedOption } from '@/components/ui/OptionList';
import { SelectField } from '@/components/ui/SelectField';
import { useJoinedGroups } from '@/hooks/community/useGroups';

interface AudienceFieldProps {
  /** A group ID, or null for a post outside any group. */
  value: string | null;
  onChange(groupId: string | null): void;
}

export function AudienceField({ value, onChange }: AudienceFieldProps): ReactNode {
  const { t } = useTranslation();
  const groups = useJoinedGroups().data;
  const options: DescribedOption<string | null>[] = [
    {
      value: null,
      label: t('community.audience.everyone'),
      description: t('community.audience.followers'),
    },
    ...(groups ?? []).map((group) => ({
      value: group.id,
      label: group.name,
      description: t(`community.audience.${group.visibility}`),
    })),
  ];
  // Group names are unknown when a draft is resumed without a connection.
  if (!groups && value !== null) options.push({ value, label: t('community.audience.group') });

  return (
    <SelectField
      label={t('community.audience.label')}
      hint={options.find((option) => option.value === value)?.description}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
