import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import type { AuditParams } from './params';

export const auditScreens: ScreenDefinitions<AuditParams> = {};
