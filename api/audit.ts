import { auditCollection, type AuditEntry } from '@/domain/audit/schemas';
import type { QuerySpec } from './core/query';

export function buildAuditQuery(
  businessId: string,
  category: AuditEntry['category'] | null
): QuerySpec<AuditEntry> {
  const where: QuerySpec<AuditEntry>['where'] = [['businessId', '==', businessId]];
  if (category !== null) where.push(['category', '==', category]);
  return { collection: auditCollection, where, orderBy: [['createdAt', 'desc']] };
}
