import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '../../store/LibraryContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useDisplaySettings } from '../schedule/useDisplaySettings';

const LABEL = 'Portrait rotation';

const ROTATION_OPTIONS = [
  { value: 270, label: 'Turn left', icon: RotateCcw },
  { value: 90, label: 'Turn right', icon: RotateCw },
] as const;

export function PortraitRotationField({ screenId }: { screenId: string }): ReactElement {
  const library = useLibrary();
  const { portraitRotation } = useDisplaySettings(screenId);
  return (
    <View style={styles.field}>
      <View>
        <Text weight="medium">{LABEL}</Text>
        <Text variant="footnote" color="textSecondary">
          If the menu is upside down, switch and publish.
        </Text>
      </View>
      <SegmentedControl
        accessibilityLabel={LABEL}
        options={ROTATION_OPTIONS}
        value={portraitRotation}
        onChange={rotation => library.updateScreen(screenId, { portraitRotation: rotation })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.group, padding: SPACING.padding } });
