/**
 * Returns the message to show for a Zod issue. The schemas' own messages are full sentences; Zod's
 * default ones end without a full stop and do not name the field, so `fieldPath` is added to them.
 */
export function describeInvalidField(fieldPath = '', message = 'Invalid input'): string {
  if (message.endsWith('.')) return message;
  return fieldPath ? `${message} (${fieldPath}).` : `${message}.`;
}
