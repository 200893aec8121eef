import {createContext} from 'react';

/**
 * What the nodes of one block need from it: `renderWidget(node)` for an asset, embed, query or
 * video, and the enclosing row's `onPress`.
 */
export const ContentContext = createContext(null);
