import type { Permission } from '../../src/access/permissions.js';

/**
 * The product's access rules, stated independently of the routes' declarations. Each inner list is
 * a set of permissions that suffices, so `[[]]` admits every active member and `[]` only the owner.
 */
const RULES: { sufficientSets: Permission[][]; operationIds: string[] }[] = [
  {
    sufficientSets: [[]],
    operationIds: [
      'getBusinessProfile',
      'getAgenda',
      'getBooking',
      'listMemberBookings',
      'listSlots',
      'getAvailability',
      'getMemberSchedule',
      'listTimeOff',
      'listClosures',
      'listBusinessInvites',
      'createBusinessInvite',
      'listNotifications',
      'countUnreadNotifications',
      'markAllNotificationsRead',
      'leaveTeam',
    ],
  },
  {
    sufficientSets: [['agenda']],
    operationIds: [
      'createBooking',
      'moveBooking',
      'cancelBooking',
      'setBookingStatus',
      'createTimeOff',
      'deleteTimeOff',
    ],
  },
  {
    sufficientSets: [['charge']],
    operationIds: [
      'createCharge',
      'cancelCharge',
      'recordCharge',
      'listUnpaidCharges',
      'listRedeemableRewards',
    ],
  },
  { sufficientSets: [['charge', 'sales']], operationIds: ['voidCharge'] },
  {
    sufficientSets: [['agenda'], ['charge'], ['clients']],
    operationIds: ['searchClientNames', 'createContact'],
  },
  {
    sufficientSets: [['clients']],
    operationIds: [
      'listClients',
      'getClient',
      'listClientVisits',
      'getContact',
      'updateContact',
      'deleteContact',
      'exportContacts',
      'previewContactImport',
      'importContacts',
    ],
  },
  {
    sufficientSets: [['notes']],
    operationIds: [
      'listClientNotes',
      'createClientNote',
      'updateClientNote',
      'deleteClientNote',
      'setContactNotes',
    ],
  },
  {
    sufficientSets: [['sales']],
    operationIds: ['getSalesSummary', 'listSales', 'getSale', 'exportSales'],
  },
  {
    sufficientSets: [['team']],
    operationIds: [
      'listTeam',
      'addTeamMember',
      'orderTeam',
      'updateTeamMember',
      'deactivateTeamMember',
      'reactivateTeamMember',
      'issueTeamInvite',
      'revokeTeamInvite',
      'updateMemberSchedule',
    ],
  },
  {
    sufficientSets: [],
    operationIds: [
      'getBusinessSettings',
      'updateBusiness',
      'createService',
      'updateService',
      'reorderServices',
      'addBusinessPhoto',
      'reorderBusinessPhotos',
      'deleteBusinessPhoto',
      'createClosure',
      'deleteClosure',
    ],
  },
];

export const SUFFICIENT_PERMISSION_SETS = new Map(
  RULES.flatMap(({ sufficientSets, operationIds }) =>
    operationIds.map((id) => [id, sufficientSets]),
  ),
);
