import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic } from '@/utils/haptics';

const PRESSED_STYLE: ViewStyle = { opacity: 0.65 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a role, and answers a press visually and haptically. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
