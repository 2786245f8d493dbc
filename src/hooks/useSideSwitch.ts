import { type Href, router } from 'expo-router';
import { useAppDispatch } from '@/store/hooks';
import { businessSelected, customerSideSelected } from '@/store/preferencesSlice';

interface SideSwitch {
  openCustomerSide: () => void;
  openBusiness: (businessId: string) => void;
}

/** Makes `href` the only screen, so that Back cannot return to the side or flow that was left. */
function resetTo(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

export function useSideSwitch(): SideSwitch {
  const dispatch = useAppDispatch();
  return {
    openCustomerSide: () => {
      dispatch(customerSideSelected());
      resetTo('/discover');
    },
    openBusiness: (businessId) => {
      dispatch(businessSelected(businessId));
      resetTo('/business/agenda');
    },
  };
}
