import {getBlockFields} from '../../src/format/block_fields';
import {listSectionKeys, TASK_STATES_BY_FILTER} from '../../src/query/agenda_sections';

/** Returns the agenda's sections as the screen requests them, with every section expanded. */
export function loadAgenda(
  graph,
  {today = '2025-03-12', state = 'open', priority = null, limit = 100} = {},
) {
  return graph.tasks.loadAgenda({
    today,
    taskStates: TASK_STATES_BY_FILTER[state],
    priority,
    sections: listSectionKeys(today).map(key => ({key, limit})),
  });
}

/** Returns the text of the agenda's tasks by section key. */
export async function listAgendaTexts(graph, options) {
  const sections = await loadAgenda(graph, options);
  const getText = task => getBlockFields(task).displayText.trim();
  return Object.fromEntries(sections.map(({key, tasks}) => [key, tasks.map(getText)]));
}

/** Returns the agenda's first task. */
export async function findFirstTask(graph, options) {
  const [section] = await loadAgenda(graph, options);
  return section.tasks[0];
}

/** Returns the files of a graph with one page of `blocks`, each an array of lines. */
export function createTaskFiles(format, ...blocks) {
  const [path, prefix, separator] =
    format === 'org' ? ['pages/a.org', '* ', '\n'] : ['pages/a.md', '- ', '\n  '];
  return {[path]: blocks.map(lines => `${prefix}${lines.join(separator)}\n`).join('')};
}
