import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import type { DeskChange } from '@/domain/memberships/contracts';
import type { Membership } from '@/domain/memberships/schemas';
import type { ChangeAction } from '@/hooks/memberships/useMembershipChange';
import type { MembershipAction } from '../MembershipPage';
import type { ChangeForms } from './types';

interface ChangeSheet<Kind> {
  sheet: ComponentProps<typeof Sheet>;
  /** Returns the button that opens the form of `kind`. */
  getAction(kind: Kind): MembershipAction;
}

/** Shows the form of one change at a time in a sheet, which closes once the change is saved. */
export function useChangeSheet<Change extends DeskChange>(
  membership: Membership,
  saveChange: ChangeAction<Change>,
  forms: NoInfer<ChangeForms<Change>>
): ChangeSheet<Change['kind']> {
  const { t } = useTranslation();
  const [openKind, setOpenKind] = useState<Change['kind'] | null>(null);

  function getText(kind: DeskChange['kind'], name: 'title' | 'saved'): string {
    return t(`memberships.${kind}.${name}`);
  }

  async function submitChange(change: Change): Promise<void> {
    const outcome = await saveChange.run(change);
    if (!outcome.ok) return;
    setOpenKind(null);
    showToast(getText(change.kind, 'saved'));
  }

  function renderForm(kind: Change['kind']): ReactNode {
    const { Form } = forms[kind];
    return <Form membership={membership} action={saveChange} onSubmit={submitChange} />;
  }

  return {
    sheet: {
      isOpen: openKind !== null,
      title: openKind ? getText(openKind, 'title') : '',
      children: openKind ? renderForm(openKind) : null,
      onClose: () => setOpenKind(null),
    },
    getAction: (kind) => ({
      label: getText(kind, 'title'),
      icon: forms[kind].icon,
      onPress() {
        saveChange.reset();
        setOpenKind(kind);
      },
    }),
  };
}
