import { useLocalSearchParams } from 'expo-router';
import { type BusinessDetail, useGetBusinessQuery } from '@/api/generated';
import type { QueryResult } from '@/hooks/useQueryContent';
import { useAppSelector } from '@/store/hooks';
import { selectCoordinates } from '@/store/locationSlice';

/** Reads the route's `businessId`. The screens of one business share the cache entry. */
export function useBusinessQuery(): QueryResult<BusinessDetail> {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return useGetBusinessQuery({ businessId, ...useAppSelector(selectCoordinates) });
}
