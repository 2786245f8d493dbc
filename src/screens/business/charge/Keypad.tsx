import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, sizes, Text, Touchable } from '@/design-system';
import type { KeypadKey } from './amountEntry';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'delete'],
];

/** Grows into the height that the rest of the form leaves. Holding Delete clears the amount. */
export function Keypad({ onPressKey }: { onPressKey: (key: KeypadKey) => void }): ReactElement {
  return (
    <Column style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} align="stretch" style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              role="button"
              aria-label={key === 'delete' ? 'Delete' : key}
              onPress={() => onPressKey(key)}
              onLongPress={key === 'delete' ? () => onPressKey('clear') : undefined}
              style={styles.key}
            >
              {key === 'delete' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="button" maxFontSizeMultiplier={1.2} style={styles.digit}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 5 },
  row: { flexGrow: 1, minHeight: sizes.touchTarget },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 26, lineHeight: 34 },
});
