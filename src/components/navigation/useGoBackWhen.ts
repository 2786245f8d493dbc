import { useEffect } from 'react';
import { goBack } from './goBack';

/** Goes back after the render in which a form finishes, so that its `DiscardGuard` is off by then. */
export function useGoBackWhen(isFinished: boolean): void {
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);
}
