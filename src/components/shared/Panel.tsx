import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, createStyles, type LayoutProps, radius } from '@/design-system';

/** The rounded surface that groups content. */
export function Panel({ style, ...props }: LayoutProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.panel, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A panel with a divider between its children, usually `ListItem`s. */
export function PanelList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Panel>
  );
}

/** One row of a `PanelList` in a virtualized list, where the rows have no common parent. */
export function PanelSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastSegment: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
