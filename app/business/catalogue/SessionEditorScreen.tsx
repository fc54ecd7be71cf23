import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { EditSessionForm } from '@/components/catalogue/EditSessionForm';
import { NewClassForm } from '@/components/catalogue/NewClassForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { localDateSchema } from '@/domain/core/fields';
import { useClub } from '@/hooks/business/useClub';
import { useClassResources, type ClassResources } from '@/hooks/catalogue/useClassResources';
import { useFollowingSessions } from '@/hooks/catalogue/useFollowingSessions';
import { combineLoadables } from '@/hooks/core/loadable';
import { useLiveDocument } from '@/hooks/core/useLiveData';

function NewSessionEditor({ route, navigation }: ScreenProps<'SessionEditor'>): ReactNode {
  const { t } = useTranslation();
  const source = useClassResources(useClub().business.id);

  function openTimetable(date: string): void {
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Timetable', params: { date } });
  }

  function renderForm(resources: ClassResources): ReactNode {
    const [firstActivity] = resources.activities;
    if (!firstActivity) {
      return (
        <Page title={t('catalogue.editor.new')}>
          <EmptyState
            icon={Dumbbell}
            title={t('catalogue.activity.empty.title')}
            message={t('catalogue.activity.empty.message')}
            action={{
              label: t('catalogue.activity.new'),
              onPress: () => navigation.navigate('CatalogueActivityEditor'),
            }}
          />
        </Page>
      );
    }
    return (
      <NewClassForm
        resources={resources}
        initialActivity={firstActivity}
        initialDate={localDateSchema.safeParse(route.params?.date).data}
        onPublished={openTimetable}
      />
    );
  }

  return (
    <LoadablePage title={t('catalogue.editor.new')} source={source}>
      {renderForm}
    </LoadablePage>
  );
}

function ExistingSessionEditor({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const session = useLiveDocument(sessionCollection, sessionId);
  const source = combineLoadables({
    session,
    followingSessions: useFollowingSessions(session.data),
    resources: useClassResources(useClub().business.id),
  });
  return (
    <LoadablePage title={t('catalogue.editor.edit')} source={source}>
      {(data) => <EditSessionForm {...data} onDone={closeScreen} />}
    </LoadablePage>
  );
}

export function SessionEditorScreen(props: ScreenProps<'SessionEditor'>): ReactNode {
  const sessionId = props.route.params?.sessionId;
  if (!sessionId) return <NewSessionEditor {...props} />;
  return <ExistingSessionEditor sessionId={sessionId} />;
}
