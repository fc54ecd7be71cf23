import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { CommunityParams } from './params';

export const communityScreens: ScreenDefinitions<CommunityParams> = {};
