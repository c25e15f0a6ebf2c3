import type { LucideIcon } from 'lucide-react-native';
import Beer from 'lucide-react-native/icons/beer';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Martini from 'lucide-react-native/icons/martini';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STARTER_IDS, STARTER_MENUS, type StarterId } from '../../domain/starters/createStarterDraft';
import { ActionTile } from '../../ui/ActionTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useHaptics } from '../../ui/useHaptics';
import { useLayout } from '../../ui/useLayout';

const STARTER_ICONS: Record<StarterId, LucideIcon> = {
  cafe: Coffee,
  pub: Beer,
  bar: Martini,
  restaurant: Utensils,
  foodTruck: Truck,
  bakery: Croissant,
};

interface StarterGridProps {
  selectedId: StarterId;
  onSelect: (starterId: StarterId) => void;
}

export function StarterGrid({ selectedId, onSelect }: StarterGridProps): ReactElement {
  const triggerHaptic = useHaptics();
  const { isLargeText, isShort } = useLayout();
  return (
    <>
      <View role="radiogroup" aria-label="Starter menus" style={styles.grid}>
        {STARTER_IDS.map(starterId => (
          <ActionTile
            key={starterId}
            icon={STARTER_ICONS[starterId]}
            label={STARTER_MENUS[starterId].name}
            isSelected={starterId === selectedId}
            onPress={() => {
              triggerHaptic('selection');
              onSelect(starterId);
            }}
            style={isLargeText ? styles.halfTile : [styles.thirdTile, !isShort && styles.tallTile]}
          />
        ))}
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        Comes filled in. Change any name or price.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.control },
  thirdTile: { minWidth: '30%' },
  tallTile: { paddingVertical: SPACING.large },
  halfTile: { minWidth: '45%' },
});
