import type { ComponentType } from 'react';
import type { Icon } from '@/components/ui/theme';
import type { DeskChange } from '@/domain/memberships/contracts';
import type { Membership } from '@/domain/memberships/schemas';
import type { ActionState } from '@/hooks/core/useAction';

export interface ChangeFormProps<Change> {
  membership: Membership;
  action: ActionState;
  onSubmit: (change: Change) => void;
}

export type ChangeForms<Change extends DeskChange> = Record<
  Change['kind'],
  { icon: Icon; Form: ComponentType<ChangeFormProps<Change>> }
>;
