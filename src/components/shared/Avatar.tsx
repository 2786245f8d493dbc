import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, getPersonColors, radius, Text, useTheme } from '@/design-system';
import { Photo } from './Photo';

const INITIAL_SIZE_RATIO = 0.38;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** A team member's position in team order. Defaults to a colour derived from `name`. */
  colorIndex?: number;
}

export const Avatar = memo(function Avatar({
  name,
  photoUrl,
  size = 40,
  colorIndex,
}: AvatarProps): ReactElement {
  const characters = [...name];
  const nameIndex = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = getPersonColors(useTheme(), colorIndex ?? nameIndex);
  const fontSize = size * INITIAL_SIZE_RATIO;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        backgroundColor: background,
        overflow: 'hidden',
      }}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ color: foreground, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
      {photoUrl ? <Photo url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </Column>
  );
});
