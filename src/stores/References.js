import {getParent, types} from 'mobx-state-tree';
import {findPageExcerpt, listSubtreeExcerpts} from '../database/block_excerpts';
import {findBlockById} from '../database/indexed_blocks';
import {
  listBlockReferences,
  listFilterOptions,
  listLinkedReferences,
} from '../database/linked_references';
import {findPageFile} from '../database/page_lookup';
import {listUnlinkedReferences} from '../database/unlinked_references';
import {getPageKey} from '../format/page_identity';
import {linkMention} from '../outline/link_mention';

async function findEmbeddedPage(database, pageKey, rowLimit) {
  const file = await findPageFile(database, pageKey);
  return file && findPageExcerpt(database, file.path, rowLimit);
}

async function findEmbeddedBlock(database, uuid, rowLimit) {
  const block = await findBlockById(database, uuid);
  return block && (await listSubtreeExcerpts(database, [block], rowLimit))[0];
}

/** The references to a page or a block, and the targets of embeds. src/database documents the results. */
export const References = types.model('References').actions(self => {
  const readIndex = (...args) => getParent(self).index.read(...args);

  return {
    listLinked(pageKey, {filters, limit}) {
      return readIndex(listLinkedReferences, pageKey, {
        filters,
        limit,
        config: getParent(self).config,
      });
    },

    listForBlock: (uuid, {limit}) => readIndex(listBlockReferences, uuid, {limit}),

    listFilterOptions: pageKey => readIndex(listFilterOptions, pageKey),

    listUnlinked: (page, {limit}) => readIndex(listUnlinkedReferences, page, {limit}),

    /** Links the block's mention of one of `titles`. Resolves with `{undo()}`, or null if it has none. */
    linkMention(locator, titles) {
      return getParent(self).documents.editBlock(locator, linkMention, {titles});
    },

    /** Resolves with an excerpt of the embedded page or block, or with null when there is none. */
    async loadEmbed({kind, target}, rowLimit) {
      const excerpt = await (kind === 'page'
        ? readIndex(findEmbeddedPage, getPageKey(target, getParent(self).config), rowLimit)
        : readIndex(findEmbeddedBlock, target, rowLimit));
      return excerpt?.blocks.length > 0 ? excerpt : null;
    },
  };
});
