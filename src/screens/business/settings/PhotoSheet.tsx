import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type BusinessPhoto,
  type BusinessSettings,
  useDeleteBusinessPhotoMutation,
  useReorderBusinessPhotosMutation,
} from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { Photo } from '@/components/shared/Photo';
import { Sheet } from '@/components/shared/Sheet';
import { radius, Row, Text } from '@/design-system';
import { moveItem } from '@/utils/moveItem';

interface PhotoSheetProps {
  settings: BusinessSettings;
  photo: BusinessPhoto;
  onClose: () => void;
}

/** Moves or deletes one photo. The confirmation replaces the actions, so the photo stays in view. */
export function PhotoSheet({ settings, photo, onClose }: PhotoSheetProps): ReactElement {
  const [reorderPhotos, reordering] = useReorderBusinessPhotosMutation();
  const [deletePhoto, deletion] = useDeleteBusinessPhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const businessId = settings.id;
  const photoIds = settings.photos.map(({ id }) => id);
  const index = photoIds.indexOf(photo.id);

  function movePhoto(toIndex: number): void {
    void reorderPhotos({ businessId, body: { photoIds: moveItem(photoIds, index, toIndex) } });
  }

  const actions = (
    <>
      <ErrorNotice error={reordering.error} />
      {index > 0 && (
        <Button
          label="Make it the cover"
          isLoading={reordering.isLoading}
          onPress={() => movePhoto(0)}
        />
      )}
      {photoIds.length > 1 && (
        <Row gap="sm" wrap>
          <Button
            label="Earlier"
            accessibilityLabel="Move earlier"
            icon="arrow-left"
            variant="secondary"
            isFlexible
            isDisabled={index === 0 || reordering.isLoading}
            onPress={() => movePhoto(index - 1)}
          />
          <Button
            label="Later"
            accessibilityLabel="Move later"
            icon="arrow-right"
            variant="secondary"
            isFlexible
            isDisabled={index === photoIds.length - 1 || reordering.isLoading}
            onPress={() => movePhoto(index + 1)}
          />
        </Row>
      )}
      <Button label="Delete photo" variant="danger" onPress={() => setIsConfirming(true)} />
    </>
  );
  const confirmation = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label="Delete photo"
        variant="danger"
        isLoading={deletion.isLoading}
        onPress={() => deletePhoto({ businessId, photoId: photo.id })}
      />
      <Button label="Keep photo" variant="plain" onPress={() => setIsConfirming(false)} />
    </>
  );

  const positionTitle = index === 0 ? 'Cover photo' : `Photo ${index + 1} of ${photoIds.length}`;
  return (
    <Sheet
      title={isConfirming ? 'Delete this photo?' : positionTitle}
      footer={isConfirming ? confirmation : actions}
      onClose={onClose}
    >
      {isConfirming && <Text color="textSecondary">It leaves your page for good.</Text>}
      <Photo url={photo.thumbnailUrl} style={styles.photo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 10, borderRadius: radius.lg } });
