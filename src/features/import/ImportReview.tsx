import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ImportedPage, SkipReason } from '../../domain/import/importResult';
import { Button } from '../../ui/Button';
import { IconCircle } from '../../ui/IconCircle';
import { Message } from '../../ui/Message';
import { formatCount } from '../../ui/wording';
import { ColumnList } from './ColumnList';
import { countInitialPages } from './countInitialPages';
import { groupExtraPages } from './extraMenus';
import { ExtraPagesChoice } from './ExtraPagesChoice';
import { ReviewPage, type LabeledPage } from './ReviewPage';
import { SKIP_MESSAGES } from './skipMessages';
import { SkippedLineGroup } from './SkippedLineGroup';
import type { ImportFlow } from './useImportFlow';

/** Rows are not virtualized inside the sheet's scroll view, so a long result is shown in steps. */
const PAGE_COUNT_STEP = 6;

interface ImportReviewProps {
  flow: ImportFlow;
  /** The pages that go into the menu. */
  pages: LabeledPage[];
  /** The pages past the menu's limit. */
  extraPages: ImportedPage[];
  /** Further notices, shown below the skipped lines. */
  children?: ReactNode;
}

function labelExtraPages(extraPages: ImportedPage[]): LabeledPage[] {
  return groupExtraPages(extraPages).flatMap((pages, menuIndex) =>
    pages.map((page, pageIndex) => ({ ...page, label: `Menu ${menuIndex + 2}, page ${pageIndex + 1}` })),
  );
}

/** Shows what an import would add, after everything that it would leave out. */
export function ImportReview({ flow, pages, extraPages, children }: ImportReviewProps): ReactElement {
  const { skippedLines, columns } = flow.result;
  const [addedPageCount, setAddedPageCount] = useState(0);
  const allPages = flow.shouldKeepExtraPages ? [...pages, ...labelExtraPages(extraPages)] : pages;
  const visiblePageCount = countInitialPages(allPages) + addedPageCount;
  const nextPageCount = Math.min(allPages.length - visiblePageCount, PAGE_COUNT_STEP);
  const skipGroups = (Object.keys(SKIP_MESSAGES) as SkipReason[])
    .map(reason => ({ reason, lines: skippedLines.filter(line => line.reason === reason) }))
    .filter(group => group.lines.length > 0);
  return (
    <>
      {skipGroups.map(group => (
        <SkippedLineGroup
          key={group.reason}
          {...group}
          onFix={flow.source.isEditable ? flow.editText : undefined}
        />
      ))}
      {children}
      {extraPages.length > 0 && (
        <ExtraPagesChoice
          extraPages={extraPages}
          shouldKeep={flow.shouldKeepExtraPages}
          onChange={flow.setShouldKeepExtraPages}
        />
      )}
      {columns && <ColumnList columns={columns} onChangeRole={flow.setColumnRole} />}
      {allPages.slice(0, visiblePageCount).map((page, index) => (
        <ReviewPage key={index} {...page} />
      ))}
      {nextPageCount > 0 && (
        <Button
          size="small"
          variant="secondary"
          label={`Show ${formatCount(nextPageCount, 'more page')}`}
          onPress={() => setAddedPageCount(addedPageCount + nextPageCount)}
        />
      )}
      {flow.itemCount === 0 && !columns && (
        <Message
          picture={<IconCircle icon={FileSearch} />}
          title="Nothing to add yet"
          message="Write one item on each line, with its name and its price."
        />
      )}
    </>
  );
}
