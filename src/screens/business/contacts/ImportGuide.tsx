import type { ReactElement } from 'react';
import { Divider, Panel } from '@/components/shared/Panel';
import { Column, createStyles, Icon, radius, Row, Text } from '@/design-system';
import { FILE_LIMITS_TEXT } from './importText';

const FORMAT_RULES = [
  'A Name column, or First name and Last name. Phone and Notes are optional.',
  `Saved as “CSV UTF-8”, with up to ${FILE_LIMITS_TEXT}.`,
  'Anyone you already have is skipped, so nothing is added twice.',
];

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" paddingX="lg" paddingY="md" style={isHeader && styles.header}>
      {cells.map((cell) => (
        <Column key={cell} flex={1}>
          <Text
            variant={isHeader ? 'captionStrong' : 'caption'}
            color={isHeader ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {cell}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function ImportGuide(): ReactElement {
  return (
    <>
      <Text color="textSecondary">
        Bring your clients from a spreadsheet or another booking app. You see a preview before
        anything is added.
      </Text>
      <Panel accessible role="img" aria-label="An example with Name, Phone and Notes columns">
        <ExampleRow isHeader cells={['Name', 'Phone', 'Notes']} />
        <ExampleRow cells={['First client', '212 555 0142', 'Short sides']} />
        <Divider />
        <ExampleRow cells={['Next client', '718 555 0199', 'Mornings']} />
      </Panel>
      <Column gap="md">
        {FORMAT_RULES.map((rule) => (
          <Row key={rule} gap="md" align="flex-start">
            <Icon name="check-circle-outline" color="accent" />
            <Text>{rule}</Text>
          </Row>
        ))}
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.accentTint,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
}));
