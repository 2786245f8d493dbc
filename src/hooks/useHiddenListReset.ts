import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

const MAX_HIDDEN_PAGE_COUNT = 2;

interface HiddenListResetOptions {
  pageCount: number;
  refetchFirstPage: () => void;
  scrollToTop: () => void;
}

/**
 * A hidden tab stays mounted, and each invalidation refetches every page of its list. So a long list
 * restarts from its first page once another tab is selected. A pushed screen leaves it as it is.
 */
export function useHiddenListReset({
  pageCount,
  refetchFirstPage,
  scrollToTop,
}: HiddenListResetOptions): void {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const wasResetRef = useRef(false);

  const handleBlur = useEffectEvent(() => {
    const state = navigation.getState();
    const isOtherTabSelected = state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
    if (!isOtherTabSelected || pageCount <= MAX_HIDDEN_PAGE_COUNT) return;
    wasResetRef.current = true;
    refetchFirstPage();
  });
  // A hidden list cannot scroll.
  const handleFocus = useEffectEvent(() => {
    if (wasResetRef.current) scrollToTop();
    wasResetRef.current = false;
  });

  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
