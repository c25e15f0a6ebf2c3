import { useMemo, useState, type ReactElement } from 'react';
import { BottomSheet } from '../../ui/BottomSheet';
import { ListRow } from '../../ui/ListRow';
import { RowDivider } from '../../ui/RowDivider';
import { SearchField } from '../../ui/SearchField';
import { SearchResultList } from '../../ui/SearchResultList';
import { useDeviceLocale } from '../../ui/useDeviceLocale';
import { useSheet } from '../../ui/useSheet';
import { getTimezoneCity, searchTimezones, selectTimezoneName } from './timezones';

interface TimezoneSheetProps {
  timezone: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

export function TimezoneSheet({ timezone, onSelect, onClose }: TimezoneSheetProps): ReactElement {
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
      <SearchResultList
        data={zones}
        keyExtractor={zone => zone.name}
        ListHeaderComponent={query === '' ? deviceRow : null}
        emptyMessage="No time zone matches. Try your country or the nearest big city."
        renderItem={({ item: zone }) => (
          <ListRow
            title={getTimezoneCity(zone.name)}
            subtitle={`${zone.countryName} · ${zone.alternativeName}`}
            isSelected={zone.name === timezone || zone.group.includes(timezone)}
            onPress={() => selectTimezone(selectTimezoneName(zone))}
          />
        )}
      />
    </BottomSheet>
  );
}
