import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import partition from 'lodash/partition';
import {formatJournalTitle} from '../../format/journal_dates';
import {insertCodeBlock} from '../../outline/insert_code_block';
import {formatLocalDate, parseLocalDate} from '../../utils/local_date';
import {normalizeSearchText, splitSearchTerms} from '../../utils/search_text';
import {leaveAnchorBlock} from './block_actions';
import {TEXT_ACTIONS, insertTrigger} from './text_actions';
import {isActionEnabled} from './use_action_context';

function createJournalLinkAction(label, dayOffset) {
  return {
    label,
    icon: 'calendar',
    keywords: 'date journal',
    perform: ({editor, graph, clock}) => {
      const date = formatLocalDate(addDays(parseLocalDate(clock.today), dayOffset));
      insertTrigger(editor, `[[${formatJournalTitle(date, graph.config)}]]`);
    },
  };
}

function openQueryBuilder({editor, navigation}) {
  const {path} = editor.openDocument;
  navigation.navigate('QueryBuilder', {locator: leaveAnchorBlock(editor) ?? {path}});
}

function startProperty({editor}) {
  const {length} = editor.text;
  editor.replaceText(length, length, /(?:^|\n)$/.test(editor.text) ? '::' : '\n::');
}

function createTemplateAction(template) {
  return {
    label: template.name,
    icon: 'template',
    detail: 'Template',
    keywords: 'templates',
    perform: ({graph}) => graph.suggestions.insertTemplate(template),
  };
}

const BUILT_IN_COMMANDS = [
  {...TEXT_ACTIONS.task, keywords: 'todo later'},
  {...TEXT_ACTIONS.schedule, keywords: 'scheduled date'},
  {...TEXT_ACTIONS.deadline, keywords: 'due date'},
  TEXT_ACTIONS.priority,
  createJournalLinkAction('Today', 0),
  createJournalLinkAction('Tomorrow', 1),
  createJournalLinkAction('Yesterday', -1),
  {
    label: 'Current time',
    icon: 'clock',
    keywords: 'now',
    perform: ({editor}) => insertTrigger(editor, lightFormat(new Date(), 'HH:mm')),
  },
  {label: 'Query', icon: 'query', perform: openQueryBuilder},
  {...TEXT_ACTIONS.media, keywords: 'image photo video audio pdf file'},
  {label: 'Code block', icon: 'code', perform: ({editor}) => editor.runCommand(insertCodeBlock)},
  TEXT_ACTIONS.pageLink,
  {
    label: 'Block reference',
    icon: 'blockReference',
    perform: ({editor}) => insertTrigger(editor, '((', '))'),
  },
  {label: 'Property', icon: 'property', perform: startProperty},
];

function matchesTerms(text, terms) {
  const words = ` ${normalizeSearchText(text)}`;
  return terms.every(term => words.includes(` ${term}`));
}

/**
 * Returns the actions of `/query`: those with a word that starts with each of its terms. A match
 * in the label precedes one that needs the keywords.
 */
export function listSlashCommands(query, templates, graph) {
  const terms = splitSearchTerms(query);
  const actions = [...BUILT_IN_COMMANDS, ...templates.map(createTemplateAction)].filter(
    action =>
      matchesTerms(`${action.label} ${action.keywords ?? ''}`, terms) &&
      isActionEnabled(action, graph),
  );
  return partition(actions, ({label}) => matchesTerms(label, terms)).flat();
}
