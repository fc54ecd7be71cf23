import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import type { StaffMember } from '@/domain/staff/schemas';
import { useStaff } from '@/hooks/staff/useStaff';

interface SubstituteFieldProps {
  member: StaffMember;
  value: string | null;
  onChange(substituteId: string | null): void;
}

export function SubstituteField({ member, value, onChange }: SubstituteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: members = [] } = useStaff(member.businessId);
  const colleagues = members
    .filter(({ userId }) => userId !== member.userId)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));

  return (
    <SelectField<string | null>
      label={t('staff.remove.substitute')}
      hint={t(value === null ? 'staff.remove.flagHint' : 'staff.remove.substituteHint')}
      options={[{ value: null, label: t('staff.remove.noSubstitute') }, ...colleagues]}
      value={value}
      onChange={onChange}
    />
  );
}
