import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { FilterChips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { AUDIT_CATEGORIES, type AuditEntry } from '@/domain/audit/schemas';
import { useAuditEntries } from '@/hooks/audit/useAuditEntries';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<AuditEntry['category'] | null>(null);
  const entries = useAuditEntries(category);
  const options = [null, ...AUDIT_CATEGORIES].map((value) => ({
    value,
    label: value ? t(`audit.categories.${value}`) : t('common.all'),
  }));

  return (
    <Page
      layout="fill"
      title={t('audit.title')}
      toolbar={
        <FilterChips
          label={t('audit.category')}
          options={options}
          value={category}
          onChange={setCategory}
        />
      }>
      <List
        key={category}
        source={entries}
        empty={{ icon: ScrollText, title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
      />
    </Page>
  );
}
