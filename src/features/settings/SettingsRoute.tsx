import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleId } from '../../domain/menu';
import type { StarterId } from '../../domain/starters/createStarterDraft';
import { useLibrary } from '../../store/LibraryContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { RouteContainer } from '../../ui/RouteContainer';
import { SectionLabel } from '../../ui/SectionLabel';
import { StyleGrid } from '../../ui/StyleGrid';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { formatDate } from '../../ui/timeText';
import { SPACING } from '../../ui/tokens';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { StarterPicture } from '../menus/StarterPicture';
import { CurrencyRow } from './CurrencyRow';
import { CurrencySheet } from './CurrencySheet';
import { DefaultDwellRow } from './DefaultDwellRow';

const STYLE_LABEL = 'Style for new menus';

/** The starter menu that is written in each style. */
const STYLE_SAMPLES: Record<StyleId, StarterId> = {
  woodgrain: 'pub',
  linen: 'restaurant',
  chalk: 'cafe',
  slate: 'foodTruck',
  paper: 'bakery',
  neon: 'bar',
};

export function SettingsRoute(): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const settings = useLibraryQuery(queries => queries.getSettings());
  const currentTimeMs = useCurrentTime();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { lastBackupAt } = settings;

  return (
    <RouteContainer header={<TabHeader title="Settings" />} hasTabBar>
      <View style={styles.styleSection}>
        <SectionLabel>{STYLE_LABEL}</SectionLabel>
        <StyleGrid
          accessibilityLabel={STYLE_LABEL}
          selectedStyleId={settings.defaultStyleId}
          onSelect={defaultStyleId => library.updateSettings({ defaultStyleId })}
          renderPicture={(styleId, width) => (
            <StarterPicture starterId={STYLE_SAMPLES[styleId]} width={width} />
          )}
        />
      </View>
      <ListGroup>
        <DefaultDwellRow
          dwellSeconds={settings.defaultDwellSeconds}
          onChange={defaultDwellSeconds => library.updateSettings({ defaultDwellSeconds })}
        />
        <CurrencyRow onPress={() => setIsChoosingCurrency(true)} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Archive}
          title="Back up and restore"
          subtitle={lastBackupAt ? `Last backup ${formatDate(lastBackupAt, currentTimeMs)}` : 'No backup yet'}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow icon={Info} title="About Menu Board" onPress={() => navigation.navigate('About')} />
      </ListGroup>
      <View style={styles.footnote}>
        <Icon icon={Lock} size={ICON_SIZE.tiny} color="textSecondary" />
        <Text variant="footnote" color="textSecondary" style={styles.footnoteText}>
          We collect nothing and share nothing.
        </Text>
      </View>
      {isChoosingCurrency && (
        <CurrencySheet
          pinnedCurrency={settings.currency}
          onSelect={currency => library.updateSettings({ currency })}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </RouteContainer>
  );
}

const styles = StyleSheet.create({
  styleSection: { gap: SPACING.group, marginBottom: SPACING.padding },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: SPACING.group,
  },
  footnoteText: { flexShrink: 1 },
});
