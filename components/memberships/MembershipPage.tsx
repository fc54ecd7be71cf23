import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { SplitList } from '@/components/ui/SplitList';
import type { Icon } from '@/components/ui/theme';
import type { Membership } from '@/domain/memberships/schemas';
import { useLedger } from '@/hooks/memberships/useMemberships';
import { LedgerRow } from './LedgerRow';
import { MembershipSummary } from './MembershipSummary';

export interface MembershipAction {
  label: string;
  icon: Icon;
  onPress(): void;
}

interface MembershipPageProps {
  membership: Membership;
  title: string;
  headerAction: ReactNode;
  actions: MembershipAction[];
  footer: ReactNode;
  /** The sheets that the actions open. */
  children: ReactNode;
}

/** The summary and statement of a membership, with the actions of its viewer. */
export function MembershipPage({
  membership,
  title,
  headerAction,
  actions,
  footer,
  children,
}: MembershipPageProps): ReactNode {
  const { t } = useTranslation();
  const ledger = useLedger(membership);
  const buttons = actions.map((action) => (
    <Button
      key={action.label}
      {...action}
      size="small"
      variant="tinted"
      className="min-w-[45%] grow"
    />
  ));

  return (
    <Page isWide title={title} actions={headerAction} footer={footer} layout="fill">
      <SplitList
        heading={t('memberships.ledger.title')}
        source={ledger}
        renderItem={(entry) => <LedgerRow entry={entry} timeZone={membership.timeZone} />}
        empty={{ icon: ReceiptText, title: t('memberships.ledger.empty') }}
        header={
          <>
            <MembershipSummary membership={membership} />
            {buttons.length > 0 && <View className="flex-row flex-wrap gap-2">{buttons}</View>}
          </>
        }
      />
      {children}
    </Page>
  );
}
