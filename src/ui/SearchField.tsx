import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ICON_SIZE } from './Icon';
import { TextInput } from './TextInput';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={ICON_SIZE.small} color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.control,
    paddingHorizontal: SPACING.group,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
}));
