export function AuditLogScene(): null {
  return null;
}
