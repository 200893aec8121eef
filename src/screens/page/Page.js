import {observer} from 'mobx-react-lite';
import {useGraph} from '../../components/app_context';
import {EmptyState} from '../../components/common/empty_state';
import {LoadingState} from '../../components/common/loading_state';
import {useOpenDocument} from '../../components/hooks/use_open_document';
import {IndexingNotice} from '../../components/index_status/indexing_notice';
import {PageOutline} from '../../components/page/page_outline';
import {PendingPage} from '../../components/page/pending_page';
import {usePageLocation} from '../../components/page/use_page_location';

/** Params: `{title, shouldCreate?}` or `{path, revealLocator?, zoomLocator?}`. */
export const PageScreen = observer(function PageScreen({route: {params}}) {
  const {index} = useGraph();
  const {path, initialText, error, reload} = usePageLocation(params);
  const openDocument = useOpenDocument(path, {initialText});

  if (error) {
    return (
      <EmptyState
        isError
        icon="warning"
        title="This page could not be opened"
        message={`The file for “${params.title}” could not be read or created. Check the name and the free space on this device.`}
        actionLabel="Try again"
        onAction={reload}
      />
    );
  }
  if (!path && index.progress !== null) {
    return <PendingPage title={params.title} />;
  }
  if (!openDocument || openDocument.state === 'loading') {
    return (
      <>
        <IndexingNotice />
        <LoadingState />
      </>
    );
  }
  return (
    <PageOutline
      key={path}
      openDocument={openDocument}
      revealLocator={params.revealLocator}
      zoomLocator={params.zoomLocator}
    />
  );
});
