import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/ui/OptionList';
import { assignableRoleSchema, type AssignableRole } from '@/domain/staff/schemas';

interface RoleOptionsProps {
  value: AssignableRole;
  onChange(role: AssignableRole): void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactNode {
  const { t } = useTranslation();
  const options = assignableRoleSchema.options.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`staff.roleDescriptions.${role}`),
  }));
  return <OptionList label={t('staff.role')} options={options} value={value} onChange={onChange} />;
}
