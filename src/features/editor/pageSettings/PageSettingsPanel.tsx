import { usePreventRemove } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useLibrary } from '../../../store/LibraryContext';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { Icon, ICON_SIZE } from '../../../ui/Icon';
import { InlineField } from '../../../ui/InlineField';
import { useEditorSession, usePageQuery } from '../EditorSessionContext';
import { getPageName } from '../getPageName';
import { PAGE_TITLE_RULE } from '../fields/fieldRules';
import { useFieldEditor } from '../fields/useFieldEditor';
import { SettingsPanel } from '../SettingsPanel';
import { BackgroundPicker } from './BackgroundPicker';
import { DwellSetting } from './DwellSetting';
import { TimeWindowSetting } from './TimeWindowSetting';
import type { UpdatePage } from './UpdatePage';

interface PageSettingsPanelProps {
  pageId: string;
  shouldFocusTitle: boolean;
}

export function PageSettingsPanel({ pageId, shouldFocusTitle }: PageSettingsPanelProps): ReactElement | null {
  const library = useLibrary();
  const session = useEditorSession();
  const { menuId } = session;
  const form = useFieldEditor();
  const page = usePageQuery(pageId, ({ items, ...pageFields }) => pageFields);
  const updatePage = useCallback<UpdatePage>(
    (changes, options) => library.updatePage(menuId, pageId, changes, options),
    [library, menuId, pageId],
  );
  // Leaving the editor would restore an invalid value with no message. Closing the panel shows one.
  usePreventRemove(form.message !== null, session.closePanel);
  if (!page) return null;

  function deletePage(pageName: string): void {
    form.editor.finishEdit();
    form.editor.setMessage(null);
    const options = { undoGroup: createUuid() };
    // The editor always has a page to add items to.
    if (library.getMenu(menuId)?.pages.length === 1)
      library.addPages(menuId, [{ title: '', items: [] }], options);
    library.deletePage(menuId, pageId, options);
    session.showNotice(`Deleted ${pageName}.`, { isUndoable: true });
  }

  const titleField = (
    <InlineField
      accessibilityLabel="Page title"
      placeholder="Page title"
      variant="title1"
      autoCapitalize="words"
      autoFocus={shouldFocusTitle}
      returnKeyType="done"
      {...form.getFieldProps({
        key: 'title',
        rule: PAGE_TITLE_RULE,
        value: page.title,
        writeValue: (title, undoGroup) => updatePage({ title }, { undoGroup }),
      })}
      error={form.message?.fieldKey === 'title' ? form.message.text : null}
      trailing={<Icon icon={Pencil} size={ICON_SIZE.small} color="textSecondary" />}
    />
  );
  return (
    <SettingsPanel heading={titleField}>
      <BackgroundPicker imageId={page.backgroundImageId} updatePage={updatePage} />
      <DwellSetting dwellSeconds={page.dwellSeconds} updatePage={updatePage} fieldEditor={form.editor} />
      <Divider />
      <TimeWindowSetting timeWindow={page.timeWindow} updatePage={updatePage} />
      <Button
        variant="plainDestructive"
        size="small"
        icon={Trash}
        label="Delete page"
        onPress={() => deletePage(getPageName(page))}
        style={styles.deleteButton}
      />
    </SettingsPanel>
  );
}

const styles = StyleSheet.create({ deleteButton: { alignSelf: 'center' } });
