import type { ClientKind } from '@/api/generated';

export const CLIENT_KIND_LABELS: Record<ClientKind, string> = {
  customer: 'Uses Tenora',
  contact: 'Contact',
};

/** "+1 (212) 555-0142". Numbers outside North America stay in E.164, as their grouping varies. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 ($1) $2-$3');
}
