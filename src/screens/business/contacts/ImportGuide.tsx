import type { ReactElement } from 'react';
import { ListItem } from '@/components/shared/ListItem';
import { Divider, Panel, PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, createStyles, radius, Row, Text } from '@/design-system';
import { FILE_LIMITS_TEXT } from './importText';

/** The relative widths of the Name, Phone and Notes columns. */
const COLUMN_FLEX = [1, 1.25, 1];

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" paddingX="lg" paddingY="md" style={isHeader && styles.header}>
      {cells.map((cell, index) => (
        <Column key={cell} flex={COLUMN_FLEX[index]}>
          <Text
            variant={isHeader ? 'captionStrong' : 'caption'}
            color={isHeader ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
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
      <PanelList>
        <ListItem
          leading={<TintedIcon name="table-account" />}
          title="A Name column"
          subtitle="Or First name and Last name. Phone and Notes are optional."
        />
        <ListItem
          leading={<TintedIcon name="file-delimited-outline" />}
          title="Saved as “CSV UTF-8”"
          subtitle={`Up to ${FILE_LIMITS_TEXT}.`}
        />
        <ListItem
          leading={<TintedIcon name="account-check-outline" />}
          title="Nobody is added twice"
          subtitle="Anyone you already have is skipped."
        />
      </PanelList>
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
