import {observable} from 'mobx';
import {getEnv, getParent, types} from 'mobx-state-tree';
import {copyAsset, findAsset} from '../storage/assets';

const getLinkKey = (source, pagePath) => JSON.stringify([source, pagePath]);

/** The media files of a graph. What a link resolved to is kept, so a row remounts at its final size. */
export const Assets = types
  .model('Assets')
  .volatile(() => ({
    assetByLinkKey: observable.map({}, {deep: false}),
    aspectRatioByUri: new Map(),
    scanCount: 0,
  }))
  .views(self => ({
    /** Returns the result of the last `loadAsset` for this link, or undefined. */
    getAsset(source, pagePath) {
      return self.assetByLinkKey.get(getLinkKey(source, pagePath));
    },
  }))
  .actions(self => ({
    setAsset(source, pagePath, asset) {
      self.assetByLinkKey.set(getLinkKey(source, pagePath), asset);
    },

    setAspectRatio(uri, aspectRatio) {
      self.aspectRatioByUri.set(uri, aspectRatio);
    },

    async loadAsset(source, pagePath) {
      self.setAsset(source, pagePath, await findAsset(getParent(self).files, source, pagePath));
    },

    /** Makes the visible links look for their files again. */
    invalidate() {
      self.scanCount += 1;
    },

    /** Copies a picked `file` into the graph, releases the picker's copy, and returns the path. */
    async importFile(file) {
      try {
        return await copyAsset(getParent(self).files, file);
      } finally {
        await getEnv(self).services.pickers.discard(file);
      }
    },
  }));
