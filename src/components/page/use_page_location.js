import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import {parseJournalTitle} from '../../format/journal_dates';
import {useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';

/**
 * Returns `{path, initialText, error, reload}` for the Page route's params; `path` is undefined
 * until a `title` is resolved. Once the page has a file, its path becomes a route param, so that
 * the title is not resolved, or the page created, a second time.
 */
export function usePageLocation({path, title, shouldCreate}) {
  const navigation = useNavigation();
  const graph = useGraph();

  function resolveTitle() {
    const isDate = parseJournalTitle(title, graph.config) !== null;
    return shouldCreate && !isDate ? graph.pages.createPage(title) : graph.pages.resolvePage(title);
  }

  const {
    data: page,
    error,
    reload,
  } = useIndexQuery(() => (path ? null : resolveTitle()), [path, title]);

  useEffect(() => {
    if (page?.hasFile) {
      navigation.setParams({path: page.path});
    }
  }, [navigation, page]);

  return {path: path ?? page?.path, initialText: page?.initialText, error, reload};
}
