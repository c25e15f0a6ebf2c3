import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoardRadius } from './BoardFrame';
import { RadioOption } from './RadioOption';
import { SelectionRing } from './SelectionRing';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';

interface StyleOptionProps {
  label: string;
  /** For a picture too narrow for its label, which screen readers still read. */
  isLabelHidden?: boolean;
  /** The width of the picture. */
  width: number;
  isSelected: boolean;
  onPress: () => void;
  /** The picture, in a `BoardFrame`. */
  children: ReactNode;
}

export function StyleOption({
  label,
  isLabelHidden = false,
  width,
  isSelected,
  onPress,
  children,
}: StyleOptionProps): ReactElement {
  return (
    <RadioOption
      accessibilityLabel={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.option, { width: Math.max(width, TOUCH_TARGET_SIZE) }]}
    >
      <View aria-hidden style={styles.picture}>
        {children}
        {isSelected && <SelectionRing radius={getBoardRadius(width)} />}
      </View>
      {!isLabelHidden && (
        <Text
          variant="footnote"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </RadioOption>
  );
}

const styles = StyleSheet.create({ option: { gap: SPACING.control }, picture: { alignSelf: 'center' } });
