import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { FormTextField, TextField } from '@/components/form/TextField';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useDevice } from '@/config/dependencies';
import { Column, createStyles, Icon, radius, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';
import type { DetailsControl } from './detailsSchema';
import { TimeZoneField } from './TimeZoneField';
import { type PositionStatus, useCurrentPosition } from './useCurrentPosition';

export const MAP_HEIGHT = 168;
const POSITION_MESSAGES: Partial<Record<PositionStatus, string>> = {
  denied: "Tenora can't use your location. Allow it, or enter coordinates below.",
  blocked: 'Location is off for Tenora. Turn it on, or enter coordinates below.',
  unavailable: "We couldn't find your location. Try again, or enter coordinates below.",
};

interface LocationFieldsProps {
  control: DetailsControl;
  /** An existing business's time zone, which applies until its pin moves. */
  savedTimeZone?: string;
}

/** The address, the pin and the time zone. */
export function LocationFields({ control, savedTimeZone }: LocationFieldsProps): ReactElement {
  const styles = useStyles();
  const { openSettings } = useDevice();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'pin' });
  const { status, requestPosition } = useCurrentPosition((fix) => onChange(formatCoordinates(fix)));
  const pin = parseCoordinates(useDebouncedValue(value)).coordinates;
  const positionMessage = POSITION_MESSAGES[status];
  useAnnouncement(positionMessage);

  const locateButton = (
    <Button
      label="Use my location"
      icon="crosshairs-gps"
      variant="tinted"
      isCompact
      isLoading={status === 'locating'}
      onPress={requestPosition}
    />
  );

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street and town"
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label="Pin on the map">
        {pin ? (
          <PinMap {...pin} height={MAP_HEIGHT} />
        ) : (
          <Column align="center" justify="center" gap="sm" padding="lg" style={styles.emptyMap}>
            <Icon name="map-marker-radius" size={32} color="accent" />
            <Text variant="label" color="textSecondary" align="center">
              It shows clients how near you are.
            </Text>
            {locateButton}
          </Column>
        )}
        {pin && locateButton}
        {positionMessage ? (
          <Notice
            tone="neutral"
            icon="map-marker-off-outline"
            message={positionMessage}
            action={status === 'blocked' ? { label: 'Settings', onPress: openSettings } : undefined}
          />
        ) : null}
      </Field>
      <TextField
        ref={ref}
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint="Not there now? Paste them from your maps app."
        errorMessage={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {pin && (
        <TimeZoneField
          control={control}
          pin={pin}
          savedTimeZone={fieldState.isDirty ? undefined : savedTimeZone}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  emptyMap: {
    minHeight: MAP_HEIGHT,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
