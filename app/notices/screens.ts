import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { InboxScreen } from './InboxScreen';
import type { NoticesParams } from './params';

export const noticesScreens: ScreenDefinitions<NoticesParams> = {
  Inbox: { component: InboxScreen, path: 'inbox' },
};
