import {useEffect, useMemo} from 'react';
import {untracked} from 'mobx';
import {findLocatedBlock} from '../../outline/locator';
import {useApp} from '../app_context';

/**
 * Returns the key of the block that `locator` names, or undefined. The block is looked up once, when
 * `openDocument` is ready, because its key outlasts the edits that invalidate the locator.
 */
export function useLocatedBlockKey(openDocument, locator) {
  const {notices} = useApp();
  const canLocate = Boolean(locator) && openDocument.state === 'ready';
  const blockKey = useMemo(
    () =>
      canLocate
        ? untracked(() => findLocatedBlock(openDocument.document, locator)?.key)
        : undefined,
    [canLocate, openDocument, locator],
  );

  const isMissing = canLocate && blockKey === undefined;
  useEffect(() => {
    if (isMissing) {
      notices.show({message: 'That block has changed, so the whole page is shown'});
    }
  }, [isMissing, notices]);

  return blockKey;
}
