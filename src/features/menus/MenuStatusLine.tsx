import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { StatusDot } from '../../ui/StatusDot';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { MenuStatus } from '../status/getMenuStatus';

/** Shows where the menu is live, or else where it is assigned, followed by the out-of-date badge. */
export function MenuStatusLine({ status }: { status: MenuStatus }): ReactElement {
  const isLive = status.liveScreenNames.length > 0;
  const [firstName, ...otherNames] = isLive ? status.liveScreenNames : status.assignedScreenNames;

  if (firstName === undefined) {
    return (
      <Text variant="footnote" color="textSecondary">
        Not on a screen
      </Text>
    );
  }

  return (
    <View style={styles.line}>
      <View style={styles.screens}>
        <StatusDot isOnline={isLive} />
        <Text variant="footnote" numberOfLines={1} style={styles.screenName}>
          {`${isLive ? 'Live on' : 'Assigned to'} ${firstName}`}
        </Text>
        {otherNames.length > 0 && <Text variant="footnote">{`+${otherNames.length}`}</Text>}
      </View>
      {status.isOutOfDate && <Badge tone="warning" label="Out of date" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.control,
    rowGap: SPACING.tiny,
  },
  screens: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  screenName: { flexShrink: 1 },
});
