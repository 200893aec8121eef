import uniqBy from 'lodash/uniqBy';
import {formatJournalTitle, parseJournalTitle} from '../../format/journal_dates';
import {getPageKey} from '../../format/page_identity';
import {createSectionRows} from '../index_status/section_rows';

/** Returns the journal that `searchText` names in any date spelling, as a list of 0 or 1 pages. */
function listNamedJournals(searchText, config) {
  const journalDate = parseJournalTitle(searchText, config);
  if (!journalDate) {
    return [];
  }
  const title = formatJournalTitle(journalDate, config);
  return [{title, pageKey: getPageKey(title, config), path: null, journalDate}];
}

/** Returns the list rows for the result of `index.search(searchText)`. */
export function createSearchRows({searchText, terms, pages, blocks, isCapped}, config) {
  const pageRows = uniqBy([...listNamedJournals(searchText, config), ...pages], 'pageKey').map(
    page => ({key: `page:${page.pageKey}`, type: 'page', page, terms}),
  );
  const blockRows = blocks.map(block => ({key: block.key, type: 'block', block, terms}));
  return [
    ...(isCapped ? [{key: 'capNotice', type: 'capNotice'}] : []),
    ...createSectionRows('Pages', pageRows, pageRows.length),
    ...createSectionRows('Blocks', blockRows, blockRows.length),
  ];
}
