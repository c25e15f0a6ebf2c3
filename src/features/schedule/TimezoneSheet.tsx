import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { BottomSheet } from '../../ui/BottomSheet';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useSheet } from '../../ui/useSheet';
import { getTimezoneCity, searchTimezones, selectTimezoneName } from './timezones';

interface TimezoneSheetProps {
  timezone: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

function RowDivider(): ReactElement {
  return <Divider inset={SPACING.padding} />;
}

export function TimezoneSheet({ timezone, onSelect, onClose }: TimezoneSheetProps): ReactElement {
  const styles = useStyles();
  const { sheetRef, closeSheet } = useSheet();
  const deviceTimezone = useDeviceLocale().timezone;
  const [query, setQuery] = useState('');
  const zones = useMemo(() => searchTimezones(query), [query]);

  function selectTimezone(name: string): void {
    onSelect(name);
    closeSheet();
  }

  const deviceRow = (
    <>
      <ListRow
        title="Same as this phone"
        subtitle={getTimezoneCity(deviceTimezone)}
        isSelected={timezone === deviceTimezone}
        onPress={() => selectTimezone(deviceTimezone)}
      />
      <RowDivider />
    </>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      title="Time zone"
      subtitle="The TV opens and closes by this clock."
      isFullHeight
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField label="Search cities and countries" value={query} onChangeText={setQuery} />
      <FlatList
        data={zones}
        keyExtractor={zone => zone.name}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={query === '' ? deviceRow : null}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            No time zone matches. Try your country or the nearest big city.
          </Text>
        }
        renderItem={({ item: zone }) => (
          <ListRow
            title={getTimezoneCity(zone.name)}
            subtitle={`${zone.countryName} · ${zone.alternativeName}`}
            isSelected={zone.name === timezone || zone.group.includes(timezone)}
            onPress={() => selectTimezone(selectTimezoneName(zone))}
          />
        )}
        style={styles.list}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flexGrow: 0, borderRadius: RADIUS.group, backgroundColor: colors.surface },
  emptyText: { padding: SPACING.large },
}));
