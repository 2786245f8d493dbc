import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Person } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ScrollRow } from '@/components/shared/Chip';
import { createStyles, Icon, radius, spacing, Text, Touchable } from '@/design-system';
import { clampNumber } from '@/utils/numbers';

const AVATAR_SIZE = 54;
const RING_WIDTH = 2;
const OPTION_WIDTH = AVATAR_SIZE + 4 * RING_WIDTH;
const MAX_FONT_SCALE = 1.5;

interface MemberOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function MemberOption({ label, isSelected, onPress, children }: MemberOptionProps): ReactElement {
  const styles = useStyles();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.option, { width: OPTION_WIDTH * fontScale }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface MemberRowProps {
  members: Person[];
  /** Undefined means anyone. */
  selectedId?: string;
  onSelect: (staffId?: string) => void;
}

export function MemberRow({ members, selectedId, onSelect }: MemberRowProps): ReactElement {
  const styles = useStyles();
  const isAnyone = selectedId === undefined;
  // The member who was selected on opening comes first, so that the selection is in view.
  const [firstId] = useState(selectedId);
  const options = members.map((member, colorIndex) => ({ ...member, colorIndex }));
  const orderedOptions = [
    ...options.filter(({ id }) => id === firstId),
    ...options.filter(({ id }) => id !== firstId),
  ];

  return (
    <ScrollRow>
      <MemberOption label="Anyone available" isSelected={isAnyone} onPress={() => onSelect()}>
        <View style={[styles.anyone, isAnyone && styles.selectedAnyone]}>
          <Icon name="account-group" size={26} color={isAnyone ? 'onAccent' : 'accent'} />
        </View>
      </MemberOption>
      {orderedOptions.map(({ id, name, photoUrl, colorIndex }) => (
        <MemberOption
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        >
          <Avatar name={name} photoUrl={photoUrl} size={AVATAR_SIZE} colorIndex={colorIndex} />
        </MemberOption>
      ))}
    </ScrollRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radius.full,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.accent },
  anyone: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  selectedAnyone: { backgroundColor: colors.accent },
}));
