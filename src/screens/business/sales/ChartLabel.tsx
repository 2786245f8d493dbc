import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/design-system';

const LABEL_WIDTH = 96;

interface ChartLabelProps {
  text: string | undefined;
  centerX: number;
  top: number;
  isEmphasized?: boolean;
}

export function ChartLabel({
  text,
  centerX,
  top,
  isEmphasized,
}: ChartLabelProps): ReactElement | null {
  if (text === undefined) return null;
  return (
    <Text
      variant={isEmphasized ? 'labelStrong' : 'caption'}
      color={isEmphasized ? 'text' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { top, left: centerX - LABEL_WIDTH / 2 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', width: LABEL_WIDTH } });
