import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import type { Icon } from '@/components/ui/theme';
import type { Activity, Facility } from '@/domain/catalogue/schemas';

interface CatalogueSectionProps<Item> {
  kind: 'activity' | 'facility';
  emptyIcon: Icon;
  items: Item[];
  describeItem(item: Item): string;
  /** Receives no ID for a new item. */
  onOpenEditor(id?: string): void;
}

export function CatalogueSection<Item extends Activity | Facility>({
  kind,
  emptyIcon,
  items,
  describeItem,
  onOpenEditor,
}: CatalogueSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const [archivedItems, activeItems] = partition(items, (item) => item.archived);
  const createAction = { label: t(`catalogue.${kind}.new`), onPress: () => onOpenEditor() };

  function renderItem(item: Item): ReactNode {
    return (
      <Row
        key={item.id}
        title={item.name}
        subtitle={describeItem(item)}
        leading={
          <IconTile icon={SPORT_ICONS[item.sport]} tone={item.archived ? 'neutral' : 'brand'} />
        }
        onPress={() => onOpenEditor(item.id)}>
        {item.archived && <Pill label={t('catalogue.archived')} />}
      </Row>
    );
  }

  return (
    <Section
      title={t(`catalogue.${kind}.plural`)}
      link={activeItems.length > 0 ? createAction : undefined}>
      {activeItems.length === 0 && (
        <EmptyState
          icon={emptyIcon}
          title={t(`catalogue.${kind}.empty.title`)}
          message={t(`catalogue.${kind}.empty.message`)}
          action={createAction}
        />
      )}
      {activeItems.map(renderItem)}
      {isArchiveShown && archivedItems.map(renderItem)}
      {!isArchiveShown && archivedItems.length > 0 && (
        <Button
          variant="plain"
          size="small"
          label={t('catalogue.showArchived', { count: archivedItems.length })}
          onPress={() => setIsArchiveShown(true)}
        />
      )}
    </Section>
  );
}
