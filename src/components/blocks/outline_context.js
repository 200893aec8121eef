import {createContext, useContext} from 'react';

export const OutlineContext = createContext(null);

/** Returns what the rows of one OutlineList share: `{rowLayouts, reveal, drag, actionContext}`. */
export function useOutline() {
  return useContext(OutlineContext);
}
