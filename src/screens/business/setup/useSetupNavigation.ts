import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useBackInterception } from '@/components/navigation/useBackInterception';
import { useSideSwitch } from '@/hooks/useSideSwitch';

interface SetupNavigation {
  stepIndex: number;
  /** True after the role choice, when no screen lies behind setup. */
  isFirstScreen: boolean;
  isConfirmingExit: boolean;
  openStep: (stepIndex: number) => void;
  /** Opens the previous step or, from the first, leaves setup. */
  goBack: () => void;
  confirmExit: () => void;
  cancelExit: () => void;
}

export function useSetupNavigation(hasInput: boolean): SetupNavigation {
  const { openCustomerSide } = useSideSwitch();
  const [isFirstScreen] = useState(() => !router.canGoBack());
  const [stepIndex, setStepIndex] = useState(0);
  const [exitState, setExitState] = useState<'staying' | 'confirming' | 'leaving'>('staying');

  const openStep = useCallback((index: number) => {
    Keyboard.dismiss();
    setStepIndex(index);
  }, []);

  const goBack = useCallback(() => {
    if (stepIndex > 0) openStep(stepIndex - 1);
    else setExitState(hasInput ? 'confirming' : 'leaving');
  }, [stepIndex, hasInput, openStep]);

  useBackInterception(hasInput && exitState !== 'leaving', goBack);

  // With no screen behind, the navigator ignores the hardware button and Android closes the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isFirstScreen || !hasInput) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [isFirstScreen, hasInput, goBack]),
  );

  const exitSetup = useEffectEvent(() => (isFirstScreen ? openCustomerSide() : router.back()));
  useEffect(() => {
    if (exitState === 'leaving') exitSetup();
  }, [exitState]);

  return {
    stepIndex,
    isFirstScreen,
    isConfirmingExit: exitState === 'confirming',
    openStep,
    goBack,
    confirmExit: () => setExitState('leaving'),
    cancelExit: () => setExitState('staying'),
  };
}
