import { getErrorMessage } from '@/api/errorMessages';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toastSlice';

interface ToastActions {
  showSuccess: (message: string) => void;
  /** Takes the `error` of a mutation. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const dispatch = useAppDispatch();
  return {
    showSuccess: (message) => dispatch(toastShown({ kind: 'success', message })),
    showError: (error) => dispatch(toastShown({ kind: 'error', message: getErrorMessage(error) })),
  };
}
