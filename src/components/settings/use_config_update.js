import {useGraph} from '../app_context';

/** Returns `updateConfig(ednKey, value)`, which resolves with null or with the user's message. */
export function useConfigUpdate() {
  const graph = useGraph();
  return async function updateConfig(ednKey, value) {
    try {
      await graph.updateConfig(ednKey, value);
      return null;
    } catch {
      return graph.configProblem
        ? 'The graph’s config.edn could not be read. See Files with problems in Settings.'
        : 'The setting could not be saved. Check that the device has free space.';
    }
  };
}
