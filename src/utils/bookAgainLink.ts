import type { Href } from 'expo-router';

interface PreviousVisit {
  services: { id: string }[];
  staffId: string;
}

/** Opens the slot picker with the services and member of `previousVisit`, if there is one. */
export function getBookAgainLink(businessId: string, previousVisit?: PreviousVisit): Href {
  return {
    pathname: '/businesses/[businessId]/book',
    params: {
      businessId,
      ...(previousVisit && {
        serviceIds: previousVisit.services.map(({ id }) => id).join(','),
        staffId: previousVisit.staffId,
      }),
    },
  };
}
