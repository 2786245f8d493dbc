import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { type AddBusinessPhotoApiArg, LIMITS, useAddBusinessPhotoMutation } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { OfflineNotice } from '@/components/shared/QueryView';
import { useDevice } from '@/config/dependencies';
import { Text } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/utils/ids';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';

function PhotosEditor({ title, settings, query }: SettingsEditorProps): ReactElement {
  const toast = useToast();
  const { pickPhoto } = useDevice();
  const [addPhoto, upload] = useAddBusinessPhotoMutation();
  const [selectedPhotoId, setSelectedPhotoId] = useState<string>();
  const { photos } = settings;
  const selectedPhoto = photos.find(({ id }) => id === selectedPhotoId);

  // A lost response is no failure once the refetched gallery holds the photo.
  const uploadError = photos.some(({ id }) => id === upload.originalArgs?.id)
    ? undefined
    : upload.error;
  const interruptedUpload = hasErrorCode(uploadError, 'no_connection')
    ? upload.originalArgs
    : undefined;

  async function sendPhoto(request: AddBusinessPhotoApiArg): Promise<void> {
    const { data } = await addPhoto(request);
    if (data) toast.showSuccess('Photo added');
  }

  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto('original');
    if (photo)
      await sendPhoto({ businessId: settings.id, id: createId(), body: { file: photo.file } });
  }

  const footer =
    photos.length < LIMITS.photosPerBusiness ? (
      <>
        <ErrorNotice error={uploadError} />
        {interruptedUpload && (
          <Button label="Try again" variant="tinted" onPress={() => sendPhoto(interruptedUpload)} />
        )}
        <Button
          label={upload.isLoading ? 'Uploading…' : 'Add a photo'}
          icon="image-plus"
          isLoading={upload.isLoading}
          onPress={() => choosePhoto().catch(toast.showError)}
        />
      </>
    ) : (
      <Notice
        icon="information-outline"
        message="Your gallery is full. Delete a photo to add another."
      />
    );

  return (
    <Screen
      title={title}
      subtitle={`${photos.length} of ${LIMITS.photosPerBusiness}`}
      footer={footer}
      isFooterBar
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      {photos.length > 0 ? (
        <>
          <PhotoGrid photos={photos} onSelect={setSelectedPhotoId} />
          <Text variant="label" color="textSecondary">
            Tap a photo to move or delete it.
          </Text>
        </>
      ) : (
        <MessageView
          icon="image-multiple-outline"
          title="Show your place"
          message="Add your space and your best work. The first photo becomes your cover."
        />
      )}
      {selectedPhoto && (
        <PhotoSheet
          settings={settings}
          photo={selectedPhoto}
          onClose={() => setSelectedPhotoId(undefined)}
        />
      )}
    </Screen>
  );
}

export function PhotosScreen(): ReactElement {
  return <SettingsLoader title="Photos" skeleton={<PhotoGridSkeleton />} Editor={PhotosEditor} />;
}
