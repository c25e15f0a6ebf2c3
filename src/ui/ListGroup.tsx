import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RowDivider } from './RowDivider';
import { createThemedStyles } from './theme';
import { RADIUS, SHADOW } from './tokens';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface with a divider between its children. Each child supplies its own padding. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { borderRadius: RADIUS.group, backgroundColor: colors.surface, boxShadow: SHADOW.group },
}));
