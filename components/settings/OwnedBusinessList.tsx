import { NavigationContainerRefContext } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { Business } from '@/domain/business/schemas';
import { switchWorkspace, useWorkspaceStore } from '@/store/workspace';

/** The businesses that their owner must transfer or close before deleting the account. */
export function OwnedBusinessList({ businesses }: { businesses: Business[] }): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const activeBusinessId = useWorkspaceStore((state) => state.activeBusinessId);

  function openOwnership(businessId: string): void {
    if (!rootNavigation) return;
    if (businessId === activeBusinessId) return rootNavigation.navigate('Ownership');

    // Switching closes this screen, and only then registers the screens of that workspace.
    const unsubscribe = rootNavigation.addListener('state', () => {
      unsubscribe();
      rootNavigation.navigate('Ownership');
    });
    switchWorkspace(businessId);
  }

  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('settings.deleteAccount.ownsBusiness', { count: businesses.length })}
      />
      {businesses.map(({ id, name }) => (
        <Row
          key={id}
          leading={<IconTile icon={Store} />}
          title={name}
          subtitle={t('settings.deleteAccount.transferOrClose')}
          onPress={() => openOwnership(id)}
        />
      ))}
    </>
  );
}
