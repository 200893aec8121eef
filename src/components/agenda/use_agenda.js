import {useState} from 'react';
import {
  listSectionKeys,
  PAST_SECTION,
  TASK_STATES_BY_FILTER,
  UNDATED_SECTION,
} from '../../query/agenda_sections';
import {useApp, useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';
import {useHeldValue} from '../tasks/use_held_value';
import {DEFAULT_FILTERS} from './agenda_filters';

const INITIAL_LIMIT = 20;
const LIMIT_INCREMENT = 100;
// A limit of 0 collapses its section.
const INITIAL_LIMITS = {[PAST_SECTION]: 0, [UNDATED_SECTION]: 0};

function listSectionRows(section) {
  const {key, tasks, taskCount} = section;
  const hasMore = tasks.length > 0 && tasks.length < taskCount;
  return [
    {type: 'header', key, section},
    ...tasks.map(task => ({type: 'task', key: `${task.position}:${task.path}`, section, task})),
    ...(hasMore ? [{type: 'more', key: `more:${key}`, section}] : []),
  ];
}

/** Returns the agenda's flat `rows` (null until loaded) and its controls. Call it from an observer. */
export function useAgenda() {
  const {today} = useApp().clock;
  const {tasks} = useGraph();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const getLimit = sectionKey => limits[sectionKey] ?? INITIAL_LIMIT;

  async function loadRows() {
    const sections = await tasks.loadAgenda({
      today,
      taskStates: TASK_STATES_BY_FILTER[filters.state],
      priority: filters.priority,
      sections: listSectionKeys(today).map(key => ({key, limit: getLimit(key)})),
    });
    return sections.flatMap(listSectionRows);
  }

  function setLimit(sectionKey, limit) {
    tasks.releaseRows();
    setLimits({...limits, [sectionKey]: limit});
  }

  const {data, error, reload} = useIndexQuery(loadRows, [today, filters, limits]);
  return {
    rows: useHeldValue(data ?? null),
    error,
    reload,
    today,
    filters,
    changeFilters(newFilters) {
      tasks.releaseRows();
      setFilters(newFilters);
    },
    toggleSection: key => setLimit(key, getLimit(key) === 0 ? INITIAL_LIMIT : 0),
    showMore: key => setLimit(key, getLimit(key) + LIMIT_INCREMENT),
  };
}
