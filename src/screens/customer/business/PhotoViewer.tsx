import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BusinessDetail, BusinessPhoto } from '@/api/generated';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { IconButton } from '@/components/shared/IconButton';
import { Column, createStyles, Row, spacing, Text } from '@/design-system';
import { describePhoto, PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  business: BusinessDetail;
  initialIndex: number;
  onClose: () => void;
}

/** A business's photos on the whole screen. It is open while it is mounted. */
export function PhotoViewer({ business, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // A modal would otherwise cover the screen that a link or a notification opens.
  const isFocused = useIsFocused();
  const pagerRef = useRef<FlatList<BusinessPhoto>>(null);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const { name, photos } = business;

  function showPhoto(index: number): void {
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={`Photos of ${name}`}
      onRequestClose={onClose}
    >
      <LightStatusBar />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <Row gap="md" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close" variant="onGradient" onPress={onClose} />
          <Text
            role="heading"
            variant="heading"
            color="onGradient"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </Row>
        <Column style={StyleSheet.absoluteFill}>
          <PhotoPager
            ref={pagerRef}
            photos={photos}
            initialIndex={initialIndex}
            onIndexChange={setPhotoIndex}
            renderPhoto={({ fullUrl }, index) => (
              <ZoomablePhoto
                url={fullUrl}
                alt={describePhoto(business, index)}
                height={height}
                onDismiss={onClose}
              />
            )}
          />
        </Column>
        {photos.length > 1 && (
          <Row
            justify="space-between"
            style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="onGradient"
              isDisabled={photoIndex === 0}
              onPress={() => showPhoto(photoIndex - 1)}
            />
            <Text variant="bodyStrong" color="onGradient" aria-live="polite" isTabular>
              {photoIndex + 1} of {photos.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="onGradient"
              isDisabled={photoIndex >= photos.length - 1}
              onPress={() => showPhoto(photoIndex + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.ink },
  bar: {
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.ink,
  },
}));
