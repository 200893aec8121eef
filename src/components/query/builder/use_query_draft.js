import {useState} from 'react';
import {parseClauses, printClauses} from '../../../query/clauses';
import {useGraph} from '../../app_context';

/**
 * Holds the builder's query. `clauseGroup` is null in text mode. `text` stays exactly
 * `initialText` until the user changes a clause or types.
 */
export function useQueryDraft(initialText) {
  const {config} = useGraph();
  const [{text, clauseGroup}, setDraft] = useState(() => ({
    text: initialText,
    clauseGroup: parseClauses(initialText, config),
  }));
  const parsedClauseGroup = clauseGroup ?? parseClauses(text, config);
  return {
    text,
    clauseGroup,
    canShowClauses: parsedClauseGroup !== null,
    setText: newText => setDraft({text: newText, clauseGroup: null}),
    setClauseGroup: group => setDraft({text: printClauses(group), clauseGroup: group}),
    showClauses: () => setDraft({text, clauseGroup: parsedClauseGroup}),
  };
}
