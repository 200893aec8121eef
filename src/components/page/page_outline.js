import {useEffect, useMemo} from 'react';
import {CommonActions, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {getBlockFields} from '../../format/block_fields';
import {getPageIdentity} from '../../format/page_identity';
import {findBlock} from '../../outline/tree';
import {useGraph} from '../app_context';
import {OutlineList} from '../blocks/outline_list';
import {useEditingHeader} from '../blocks/use_editing_header';
import {IndexingNotice} from '../index_status/indexing_notice';
import {usePageActions} from '../pages/use_page_actions';
import {useBlockReferenceRows} from '../references/use_block_reference_rows';
import {useLinkedReferenceRows} from '../references/use_linked_reference_rows';
import {useUnlinkedReferenceRows} from '../references/use_unlinked_reference_rows';
import {PageHeader, ZoomHeader} from './page_header';
import {PageHeaderButtons} from './page_header_buttons';
import {useLocatedBlockKey} from './use_located_block_key';
import {useNamespaceRows} from './use_namespace_rows';
import {usePageEdits} from './use_page_edits';
import {useScrolledTitle} from './use_scrolled_title';

const INDEXING_ROW = {key: 'indexing', element: <IndexingNotice />};

const renderTrailingRow = row => row.element;

/** Creates the action that closes every screen of the page at `path`, zoomed ones included. */
function createClosePageAction(path) {
  return state => {
    const routes = state.routes.filter(({name, params}) => name !== 'Page' || params.path !== path);
    return CommonActions.reset({...state, routes, index: routes.length - 1});
  };
}

/** A loaded page as one list: header, outline, subpages and references; or one zoomed block. */
export const PageOutline = observer(function PageOutline({
  openDocument,
  revealLocator,
  zoomLocator,
}) {
  const navigation = useNavigation();
  const {config, journals} = useGraph();
  const {path, document} = openDocument;
  const page = useMemo(() => getPageIdentity(path, document, config), [path, document, config]);
  const edits = usePageEdits(openDocument, page);
  const {requestRename, requestDelete, toggleFavorite, dialog} = usePageActions();

  useEffect(() => {
    if (page.journalDate) {
      return journals.watchTemplate(() => ({date: page.journalDate, openDocument}));
    }
  }, [journals, openDocument, page.journalDate]);

  const revealBlockKey = useLocatedBlockKey(openDocument, revealLocator);
  const locatedZoomKey = useLocatedBlockKey(openDocument, zoomLocator);
  const zoomBlock = locatedZoomKey === undefined ? null : findBlock(document, locatedZoomKey);
  const zoomBlockKey = zoomBlock && !zoomBlock.isPreamble ? zoomBlock.key : undefined;
  const isZoomed = zoomBlockKey !== undefined;

  const namespaceRows = useNamespaceRows(page.pageKey);
  const linkedReferences = useLinkedReferenceRows(page, edits.setProperty);
  const unlinkedRows = useUnlinkedReferenceRows(page);
  const blockReferenceRows = useBlockReferenceRows(isZoomed ? getBlockFields(zoomBlock).id : null);
  const handleScrollOffsetChange = useScrolledTitle(page.title);

  const closePage = () => navigation.dispatch(createClosePageAction(path));

  useEditingHeader(() => (
    <PageHeaderButtons
      page={page}
      openDocument={openDocument}
      isZoomed={isZoomed}
      onToggleFavorite={() => toggleFavorite(page)}
      onAddProperty={() => edits.editProperty(null)}
      onSetAllCollapsed={isCollapsed => edits.setAllCollapsed({isCollapsed, zoomBlockKey})}
      onRename={() => requestRename(page)}
      onDelete={() => requestDelete({title: page.title, path}, {onDeleted: closePage})}
    />
  ));

  const header = isZoomed ? (
    <ZoomHeader
      title={page.title}
      openDocument={openDocument}
      zoomBlockKey={zoomBlockKey}
      onZoom={locator => navigation.setParams({zoomLocator: locator})}
    />
  ) : (
    <PageHeader
      title={page.title}
      openDocument={openDocument}
      onEditProperty={edits.editProperty}
    />
  );
  const trailingRows = isZoomed
    ? blockReferenceRows
    : [INDEXING_ROW, ...namespaceRows, ...linkedReferences.rows, ...unlinkedRows];

  return (
    <>
      <OutlineList
        sections={[{key: path, openDocument, header, zoomBlockKey, hidesPageProperties: true}]}
        trailingRows={trailingRows}
        renderTrailingRow={renderTrailingRow}
        revealBlockKey={revealBlockKey}
        onScrollOffsetChange={handleScrollOffsetChange}
        onEndReached={isZoomed ? undefined : linkedReferences.loadMore}
      />
      {dialog}
    </>
  );
});
