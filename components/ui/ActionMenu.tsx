import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from './DividedList';
import { IconButton } from './IconButton';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';

interface ActionMenuProps {
  /** The name of what the actions apply to. */
  title: string;
  /** A false entry is skipped, so that an action can be conditional. */
  actions: (MenuRowProps | false)[];
}

/** An ellipsis button that opens a sheet of actions. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuRowProps): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        variant="muted"
        label={t('common.optionsFor', { name: title })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <DividedList>
          {actions.map(
            (action) =>
              action && (
                <MenuRow
                  key={action.label}
                  {...action}
                  hasChevron={false}
                  onPress={() => runAction(action)}
                />
              )
          )}
        </DividedList>
      </Sheet>
    </>
  );
}
