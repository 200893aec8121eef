import {reaction} from 'mobx';
import {getRoot} from 'mobx-state-tree';
import {formatJournalTitle} from '../format/journal_dates';
import {insertTemplate} from '../outline/insert_template';

function awaitsTemplate(graph, {date, openDocument}) {
  return (
    date >= getRoot(graph).clock.today &&
    openDocument.state === 'ready' &&
    !openDocument.existsOnDisk &&
    !openDocument.hasUnsavedEdits &&
    !openDocument.isProvisional &&
    graph.editor.openDocument !== openDocument
  );
}

async function listTemplateBlocks({config, index}) {
  const templates = await index.listTemplates();
  const template = templates.find(
    ({name}) => name.toLowerCase() === config.journalTemplate.toLowerCase(),
  );
  return template ? index.listBlockSubtree(template.block) : [];
}

/**
 * Shows the graph's default journal template, without writing it, whenever `getDay()` returns the
 * `{date, openDocument}` of today or a later day that has no file. Returns a disposer.
 */
export function watchJournalTemplate(graph, getDay) {
  let isDisposed = false;

  async function showTemplate({day, config}) {
    const templateBlocks = await listTemplateBlocks(graph).catch(() => []);
    if (isDisposed || !awaitsTemplate(graph, day)) {
      return;
    }
    const result = insertTemplate(day.openDocument.document, null, {
      templateBlocks,
      now: new Date(),
      pageTitle: formatJournalTitle(day.date, config),
      config,
    });
    if (result) {
      day.openDocument.showProvisionalEdit(result.document);
    }
  }

  const disposeReaction = reaction(
    () => {
      const day = getDay();
      const {config, index} = graph;
      const isNeeded = config.journalTemplate && day && awaitsTemplate(graph, day);
      // The revision repeats the lookup until the template's page is indexed.
      return isNeeded ? {day, config, revision: index.revision} : null;
    },
    request => request && showTemplate(request),
    {fireImmediately: true},
  );

  return () => {
    isDisposed = true;
    disposeReaction();
  };
}
