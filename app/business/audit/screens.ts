import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { AuditLogScreen } from './AuditLogScreen';
import type { AuditParams } from './params';

export const auditScreens: ScreenDefinitions<AuditParams> = {
  AuditLog: { component: AuditLogScreen, path: 'business/log', minimumRole: 'owner' },
};
