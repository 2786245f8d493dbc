import type { ReactElement } from 'react';
import { useRemoveAccountPhotoMutation, useSetAccountPhotoMutation } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useDevice } from '@/config/dependencies';
import { Column, Row, Touchable } from '@/design-system';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

const AVATAR_SIZE = 88;

/** Saves a photo as soon as it is picked. */
export function AccountPhotoEditor(): ReactElement {
  const { name, photoUrl } = useAccount();
  const { pickPhoto } = useDevice();
  const toast = useToast();
  const [setPhoto, upload] = useSetAccountPhotoMutation();
  const [removePhoto, removal] = useRemoveAccountPhotoMutation();

  async function choosePhoto(): Promise<void> {
    try {
      const photo = await pickPhoto('square');
      if (photo) await setPhoto({ body: { file: photo.file } }).unwrap();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Column align="center" gap="xs" paddingY="sm">
      <Touchable
        role="button"
        aria-label="Choose a photo"
        disabled={upload.isLoading}
        onPress={choosePhoto}
      >
        {name || photoUrl ? (
          <Avatar name={name ?? ''} photoUrl={photoUrl} size={AVATAR_SIZE} />
        ) : (
          <TintedIcon name="camera-plus-outline" size="large" />
        )}
      </Touchable>
      <Row wrap justify="center">
        <Button
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          variant="plain"
          isCompact
          isLoading={upload.isLoading}
          onPress={choosePhoto}
        />
        {photoUrl ? (
          <Button
            label="Remove"
            variant="plain"
            isCompact
            isLoading={removal.isLoading}
            onPress={() => removePhoto().unwrap().catch(toast.showError)}
          />
        ) : null}
      </Row>
    </Column>
  );
}
