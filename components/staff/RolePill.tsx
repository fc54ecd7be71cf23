import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { StaffRole } from '@/domain/core/roles';

const ROLE_TONES = { owner: 'brand', manager: 'success', instructor: 'neutral' } as const;

export function RolePill({ staffRole }: { staffRole: StaffRole }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.roles.${staffRole}`)} tone={ROLE_TONES[staffRole]} />;
}
