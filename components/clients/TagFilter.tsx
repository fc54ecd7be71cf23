import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useClientTags } from '@/hooks/clients/useClientTags';

interface TagFilterProps {
  value: string | null;
  onChange(tag: string | null): void;
}

export function TagFilter({ value, onChange }: TagFilterProps): ReactNode {
  const { t } = useTranslation();
  const tags = useClientTags();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('clients.list.filterByTag');
  if (tags.length === 0 && value === null) return null;

  function selectTag(tag: string | null): void {
    setIsOpen(false);
    onChange(tag);
  }

  return (
    <>
      <Button
        size="small"
        className="shrink"
        variant={value === null ? 'plain' : 'tinted'}
        icon={Tag}
        label={value ?? title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionList
          label={title}
          options={[null, ...tags].map((tag) => ({ value: tag, label: tag ?? t('common.all') }))}
          value={value}
          onChange={selectTag}
        />
      </Sheet>
    </>
  );
}
