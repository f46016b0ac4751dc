import {defineRowWriter} from '../database/rowWriter';
import {auditEntries} from './tables';

export type NewAuditEntry = typeof auditEntries.$inferInsert;

export const insertAuditEntries = defineRowWriter(auditEntries);
