import Cast from 'lucide-react-native/icons/cast';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/tokens';
import type { MenuCardProps } from './MenuCardProps';

/** A narrower card has no room for the Publish icon. */
const MIN_WIDTH_WITH_ICON = 160;

export function MenuCardButtons({
  menu,
  width,
  isOutOfDate,
  onShowSheet,
}: MenuCardProps & { isOutOfDate: boolean }): ReactElement {
  return (
    <View style={styles.buttons}>
      <Button
        label="Publish"
        accessibilityLabel={`Publish ${menu.name}`}
        icon={width >= MIN_WIDTH_WITH_ICON ? Cast : undefined}
        size="small"
        variant={isOutOfDate ? 'accent' : 'secondary'}
        style={styles.publishButton}
        onPress={() => onShowSheet('publish', menu)}
      />
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        accessibilityLabel={`More actions for ${menu.name}`}
        onPress={() => onShowSheet('actions', menu)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  publishButton: { flexShrink: 1 },
});
