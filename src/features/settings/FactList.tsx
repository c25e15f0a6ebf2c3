import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '../../ui/FactRow';
import { Icon } from '../../ui/Icon';
import { SPACING } from '../../ui/tokens';

export interface Fact {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, title, detail }) => (
        <FactRow key={title} marker={<Icon icon={icon} />} title={title} detail={detail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.large } });
