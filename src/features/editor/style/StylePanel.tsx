import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../../../domain/menu';
import { useLibrary } from '../../../store/LibraryContext';
import { useLibraryQuery } from '../../../store/useLibraryQuery';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { useHaptics } from '../../../ui/useHaptics';
import { formatList } from '../../../ui/wording';
import { useMenuStatus } from '../../status/useMenuStatus';
import { useEditorSession } from '../EditorSessionContext';
import { useUndoGroup } from '../fields/useUndoGroup';
import { SettingsPanel } from '../SettingsPanel';
import { StylePicker } from './StylePicker';

const FULL_PERCENT = 100;
const STEP_PERCENT = 5;

const ORIENTATION_OPTIONS = [
  { value: 'landscape', label: 'Landscape', icon: RectangleHorizontal },
  { value: 'portrait', label: 'Portrait', icon: RectangleVertical },
] as const;

const toPercent = (fraction: number): number => Math.round(fraction * FULL_PERCENT);

export function StylePanel(): ReactElement | null {
  const library = useLibrary();
  const triggerHaptic = useHaptics();
  const { menuId } = useEditorSession();
  const { undoGroup, endGroup } = useUndoGroup();
  const { previewForm, assignedScreenNames } = useMenuStatus(menuId);
  const menu = useLibraryQuery(queries => queries.getMenu(menuId));
  if (!menu) return null;

  function changeTextSize(percent: number): void {
    if (percent === FULL_PERCENT) triggerHaptic('selection');
    library.updateAppearance(
      menuId,
      { textScale: percent / FULL_PERCENT },
      { undoGroup: `textScale ${undoGroup}` },
    );
  }

  function changeGlow(percent: number): void {
    library.updateAppearance(menuId, { glow: percent / FULL_PERCENT }, { undoGroup: `glow ${undoGroup}` });
  }

  const heading = (
    <Text role="heading" variant="title1">
      Style
    </Text>
  );
  return (
    <SettingsPanel heading={heading}>
      <StylePicker />
      <View>
        <Slider
          label="Text size"
          value={toPercent(menu.textScale)}
          min={toPercent(MIN_TEXT_SCALE)}
          max={toPercent(MAX_TEXT_SCALE)}
          step={STEP_PERCENT}
          onChange={changeTextSize}
          onChangeEnd={endGroup}
        />
        <Slider
          label="Glow"
          value={toPercent(menu.glow)}
          min={0}
          max={FULL_PERCENT}
          step={STEP_PERCENT}
          onChange={changeGlow}
          onChangeEnd={endGroup}
        />
      </View>
      <SegmentedControl
        accessibilityLabel="Orientation"
        options={ORIENTATION_OPTIONS}
        value={menu.orientation}
        onChange={orientation => library.updateAppearance(menuId, { orientation })}
      />
      {previewForm === 'basic' && menu.orientation === 'portrait' && (
        <Text variant="footnote" color="textSecondary">
          The TV app on {formatList(assignedScreenNames)} shows landscape only, so the preview does too.
        </Text>
      )}
    </SettingsPanel>
  );
}
