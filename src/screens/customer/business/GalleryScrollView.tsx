import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BusinessDetail } from '@/api/generated';
import { Column, createStyles, spacing } from '@/design-system';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { BusinessGallery, GALLERY_OVERLAP } from './BusinessGallery';
import { BusinessTopBar, TOP_BAR_HEIGHT } from './BusinessTopBar';
import { useGalleryHeight } from './useGalleryHeight';

export interface GalleryScrollHandle {
  scrollPastOverview: () => Promise<void>;
}

interface GalleryScrollViewProps {
  business: BusinessDetail;
  onRefresh: () => PromiseLike<unknown>;
  overview: ReactNode;
  children: ReactNode;
  ref: Ref<GalleryScrollHandle>;
}

/** Scrolls the gallery, `overview` and `children` under a fixed top bar. */
export function GalleryScrollView({
  business,
  onRefresh,
  overview,
  children,
  ref,
}: GalleryScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const overviewHeightRef = useRef(0);
  const galleryHeight = useGalleryHeight(business.photos.length > 0 ? 'photos' : 'categoryCover');
  const barHeight = insets.top + TOP_BAR_HEIGHT;
  const galleryEndOffset = galleryHeight - GALLERY_OVERLAP - barHeight;

  async function scrollPastOverview(): Promise<void> {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scrollViewRef.current?.scrollTo({
      y: galleryEndOffset + spacing.xl + overviewHeightRef.current,
      animated,
    });
  }
  useImperativeHandle(ref, () => ({ scrollPastOverview }));

  return (
    <>
      <BusinessTopBar business={business} isOpaque={isPastGallery} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        // A sheet among the children receives its first tap only if its ancestors allow it.
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > galleryEndOffset)
        }
      >
        <BusinessGallery business={business} height={galleryHeight} />
        <Column gap="lg" paddingX="gutter" paddingY="xl" style={styles.page}>
          <Column
            gap="lg"
            onLayout={({ nativeEvent }) => {
              overviewHeightRef.current = nativeEvent.layout.height;
            }}
          >
            {overview}
          </Column>
          {/* Short content still fills the viewport, so that the overview can scroll away. */}
          <Column
            gap="lg"
            style={{ minHeight: Math.max(0, viewportHeight - barHeight - spacing.lg - spacing.xl) }}
          >
            {children}
          </Column>
        </Column>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    marginTop: -GALLERY_OVERLAP,
    borderTopLeftRadius: GALLERY_OVERLAP,
    borderTopRightRadius: GALLERY_OVERLAP,
    backgroundColor: colors.background,
  },
}));
