import type { PurchaseList } from '@advent/domain/schemas/purchase';

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats as "2 purchases · 1 send credit". */
export function describePurchases({ purchases, creditCounts }: PurchaseList): string {
  if (purchases.length === 0) return 'No purchases yet';
  const credits = Object.entries(creditCounts)
    .filter(([, count]) => count > 0)
    .map(([product, count]) => formatCount(count, `${product} credit`));
  return [formatCount(purchases.length, 'purchase'), ...credits].join(' · ');
}
