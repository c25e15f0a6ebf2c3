import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useLayout } from '../../ui/useLayout';
import { useEditorSession } from './EditorSessionContext';

const DONE_BUTTON_WIDTH = 72;

interface SettingsPanelProps {
  heading: ReactNode;
  children: ReactNode;
}

/** A panel with a fixed heading and Done button above scrolling controls. Android's Back closes it. */
export function SettingsPanel({ heading, children }: SettingsPanelProps): ReactElement {
  const { closePanel } = useEditorSession();
  const { bottomPadding } = useLayout();
  useAndroidBack(closePanel);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        <Button size="small" label="Done" onPress={closePanel} style={styles.doneButton} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.padding,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.group,
    paddingBottom: SPACING.tiny,
  },
  heading: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  doneButton: { minWidth: DONE_BUTTON_WIDTH, marginVertical: SPACING.hairline },
  content: { gap: SPACING.group, paddingHorizontal: SPACING.margin, paddingTop: SPACING.group },
});
