import {createContext, useContext} from 'react';
import {getEnv} from 'mobx-state-tree';

export const AppContext = createContext(null);
export const GraphContext = createContext(null);

/** Returns the root store. */
export function useApp() {
  return useContext(AppContext);
}

/** Returns the open graph's store, or null before a graph is open. */
export function useGraph() {
  return useContext(GraphContext);
}

/** Returns the platform services that the entry point passed in. */
export function useServices() {
  return getEnv(useApp()).services;
}
