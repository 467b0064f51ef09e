import type { PurchaseList } from '@advent/domain/schemas/purchase';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime-context';

export function usePurchaseList(): UseQueryResult<PurchaseList> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['purchases'], queryFn: api.listPurchases });
}
