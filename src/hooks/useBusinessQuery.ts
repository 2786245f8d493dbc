import { useLocalSearchParams } from 'expo-router';
import { type BusinessDetail, useGetBusinessQuery } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectCoordinates } from '@/store/locationSlice';
import type { QueryResult } from './useQueryContent';

/** Reads the route's `businessId`. The screens of one business share the cache entry. */
export function useBusinessQuery(): QueryResult<BusinessDetail> {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return useGetBusinessQuery({ businessId, ...useAppSelector(selectCoordinates) });
}
