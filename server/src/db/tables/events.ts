import type { AuditEvent } from '@dinbahi/domain/audit';
import type { NotificationData } from '@dinbahi/domain/notifications';
import type { Generated } from 'kysely';

export interface EventTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    staffId: string;
    title: string;
    body: string;
    data: NotificationData;
    createdAt: Date;
    deliveredAt: Date | null;
  };
  auditEntries: {
    id: Generated<number>;
    businessId: string;
    actorStaffId: string;
    subjectStaffId: string | null;
    event: AuditEvent;
    createdAt: Date;
  };
}
