import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, Row, Text } from '@/design-system';
import { Panel } from './Panel';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Figures side by side. A long figure widens its tile, and the tiles wrap with large text. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row gap="sm" align="stretch" wrap>
      {stats.map(({ label, value, color }) => (
        <Panel key={label} accessible gap="xxs" padding="md" style={styles.tile}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="heading" color={color} isTabular>
            {value}
          </Text>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '28%' } });
