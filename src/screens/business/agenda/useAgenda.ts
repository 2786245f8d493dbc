import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { type Agenda, api, useGetAgendaQuery } from '@/api/generated';
import { useMembership } from '@/hooks/useAccount';
import { type QueryResult, useQueryContent } from '@/hooks/useQueryContent';
import { useWallClock } from '@/hooks/useWallClock';
import { addDays, LOCAL_DATE_FORMAT, parseLocalDate } from '@/utils/dates';
import { type AgendaColumn, buildColumns } from './agendaColumns';
import { type AgendaPeriod, getPeriod } from './agendaPeriod';

interface AgendaState {
  today: string;
  date: string;
  period: AgendaPeriod;
  query: QueryResult<Agenda>;
  agenda?: Agenda;
  columns: AgendaColumn[];
  setDate: (date: string) => void;
}

/** Loads the route's date: the team's day or, with `weekStaffId`, that member's week. */
export function useAgenda(weekStaffId: string | undefined): AgendaState {
  const { businessId, timeZone } = useMembership();
  const today = useWallClock(timeZone, LOCAL_DATE_FORMAT);
  const date = parseLocalDate(useLocalSearchParams<{ date?: string }>().date) ?? today;
  const period = getPeriod(weekStaffId ? 'week' : 'day', date);
  const query = useGetAgendaQuery({ businessId, ...period, staffId: weekStaffId });
  const agenda = useQueryContent(query).data;
  const columns = useMemo(
    () => (agenda ? buildColumns(agenda, weekStaffId) : []),
    [agenda, weekStaffId],
  );

  // The next day then opens at once, and is on the phone if the connection drops.
  const prefetchAgenda = api.usePrefetch('getAgenda');
  useEffect(() => {
    if (!weekStaffId) prefetchAgenda({ businessId, ...getPeriod('day', addDays(date, 1)) });
  }, [businessId, date, prefetchAgenda, weekStaffId]);

  // Today is stored as no date, so that an agenda left open follows midnight.
  const setDate = useCallback(
    (nextDate: string) => router.setParams({ date: nextDate === today ? undefined : nextDate }),
    [today],
  );

  return { today, date, period, query, agenda, columns, setDate };
}
