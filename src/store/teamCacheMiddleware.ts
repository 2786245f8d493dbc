import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api, type TeamMember } from '@/api/generated';
import type { AppDispatch } from './createStore';

const { endpoints } = api;
const isMemberResponse = isAnyOf(
  endpoints.addTeamMember.matchFulfilled,
  endpoints.updateTeamMember.matchFulfilled,
  endpoints.deactivateTeamMember.matchFulfilled,
  endpoints.reactivateTeamMember.matchFulfilled,
  endpoints.issueTeamInvite.matchFulfilled,
  endpoints.revokeTeamInvite.matchFulfilled,
);

function upsertMember(members: TeamMember[], member: TeamMember): void {
  const index = members.findIndex(({ id }) => id === member.id);
  members[index === -1 ? members.length : index] = member;
}

/** Shows a saved change to a member at once, without waiting for the refetch that follows. */
export const teamCacheMiddleware: Middleware = (store) => (next) => (action) => {
  if (isMemberResponse(action)) {
    const { businessId } = action.meta.arg.originalArgs;
    (store.dispatch as AppDispatch)(
      api.util.updateQueryData('listTeam', { businessId }, ({ items }) =>
        upsertMember(items, action.payload),
      ),
    );
  }
  return next(action);
};
