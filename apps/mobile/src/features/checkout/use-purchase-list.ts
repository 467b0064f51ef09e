import type { PurchaseList } from '@advent/domain/schemas/purchase';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime-context';

export const PURCHASES_QUERY_KEY = ['purchases'];

export function usePurchaseList(): UseQueryResult<PurchaseList> {
  const { api } = useRuntime();
  return useQuery({ queryKey: PURCHASES_QUERY_KEY, queryFn: api.listPurchases });
}
