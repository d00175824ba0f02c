import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii } from '../../theme';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface GroupedListProps {
  title?: string;
  children: ReactNode;
}

/** A card of a few rows, or nothing when there are none. A list that grows uses `ListScreen`. */
export function GroupedList({ title, children }: GroupedListProps): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: 7 },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
}));
