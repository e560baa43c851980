import type { Clock } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import type { ComplexMember } from '../access/callers.ts';
import { auditLogs, type AuditAction } from './tables.ts';

export async function recordAuditEntry(
  transaction: Transaction,
  clock: Clock,
  manager: ComplexMember,
  entry: { action: AuditAction; targetId: string },
): Promise<void> {
  await transaction.insert(auditLogs).values({
    ...entry,
    complexId: manager.complex.id,
    managerId: manager.userId,
    at: clock.now(),
  });
}
