import { auditSelection, type AuditFilter } from '@domain/account/audit';
import type { AuditEntry } from '@domain/serverRecords';
import { deviceTimeZone } from '@domain/time';
import { usePages, type Paged } from './useLive';
import { useMembership } from './useSession';

export function useAuditLog(filter: AuditFilter): Paged<AuditEntry> {
  const { boardId } = useMembership();
  return usePages({
    boardId,
    collection: 'auditLog',
    ...auditSelection(boardId, filter, deviceTimeZone()),
    savedAs: `log:${Object.values(filter).join()}`,
  });
}
