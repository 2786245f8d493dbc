import type { CsvRow } from '../csv/csv-response.js';
import type { Sale } from './sales.schemas.js';

export const SALES_CSV_COLUMNS = [
  'Date',
  'Time',
  'Status',
  'Client',
  'Client type',
  'Served by',
  'Services',
  'Subtotal',
  'Treat discount',
  'Voided',
  'Total',
  'Sale ID',
];

const CLIENT_KIND_LABELS = { customer: 'Customer', contact: 'Contact', walk_in: 'Walk-in' };

function formatDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** A voided sale's Total is 0, so that the column adds up to the total on the Sales screen. */
export function toSalesCsvRow(sale: Sale): CsvRow {
  const isVoided = sale.status === 'voided';
  const voidedCents = isVoided ? sale.amountCents : 0;
  return [
    sale.paidAt.slice(0, 'YYYY-MM-DD'.length),
    sale.paidAt.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDThh:mm'.length),
    isVoided ? 'Voided' : 'Paid',
    sale.client?.name ?? null,
    CLIENT_KIND_LABELS[sale.clientKind],
    sale.staffName,
    sale.services.map(({ name }) => name).join(', '),
    formatDollars(sale.subtotalCents),
    formatDollars(sale.discountCents),
    formatDollars(voidedCents),
    formatDollars(sale.amountCents - voidedCents),
    sale.id,
  ];
}
