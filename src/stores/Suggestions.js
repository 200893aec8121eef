import {getParent, getRoot, types} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';
import {getBlockFields} from '../format/block_fields';
import {findTitleError} from '../format/file_names';
import {getPageIdentity, getPageKey} from '../format/page_identity';
import {isHiddenProperty, isValidPropertyKey, normalizePropertyKey} from '../format/properties';
import {matchReferenceAt} from '../format/references';
import {addProperty} from '../outline/add_property';
import {ensureBlockId} from '../outline/ensure_block_id';
import {findCompletion} from '../outline/find_completion';
import {insertTemplate} from '../outline/insert_template';
import {referenceBlock} from '../outline/reference_block';
import {findBlockIndex} from '../outline/tree';

// A tag or a property value is complete as typed, so Enter after it starts a new block.
const KINDS_ACCEPTED_BY_ENTER = ['page', 'block', 'propertyKey', 'command'];
const ONLY_BRACKETS_PATTERN = /^[\])】]*$/;

function formatTag(title, format) {
  const isOneWord = matchReferenceAt(`#${title}`, 0, format)?.target === title;
  return isOneWord ? `#${title}` : `#[[${title}]]`;
}

/** Autocomplete in the editor: what is being typed, its candidates, and the edit that each makes. */
export const Suggestions = types
  .model('Suggestions')
  .volatile(() => ({
    /** `{query, choose}` of the first suggestion on screen, or null. */
    defaultChoice: null,
  }))
  .views(self => ({
    /** The result of `findCompletion` at the editor's caret, or null. */
    get completion() {
      const {mode, text, selection, openDocument} = getParent(self).editor;
      if (mode !== 'text' || selection.start !== selection.end) {
        return null;
      }
      const completion = findCompletion(text, selection.end, openDocument.document.format);
      // Tapping into a block that ends with a tag is not typing that tag.
      return openDocument.draft || completion?.query === '' ? completion : null;
    },

    /** The part of the completion that follows the caret, such as its closing brackets. */
    get textAfterCaret() {
      const {text, selection} = getParent(self).editor;
      return self.completion ? text.slice(selection.end, self.completion.end) : '';
    },

    /** False in the middle of a finished name, which the query is only a part of. */
    get isAcceptedByEnter() {
      return (
        KINDS_ACCEPTED_BY_ENTER.includes(self.completion?.kind) &&
        ONLY_BRACKETS_PATTERN.test(self.textAfterCaret)
      );
    },
  }))
  .actions(self => {
    const getGraph = () => getParent(self);
    const showNotice = message => getRoot(self).notices.show({message});

    function replaceCompletion(text) {
      if (self.completion) {
        getGraph().editor.replaceText(self.completion.start, self.completion.end, text);
      }
    }

    /** The id and the reference are one undo step, so that Undo leaves no broken reference. */
    function referenceOnEditedPage(locator, id) {
      const {editor} = getGraph();
      const {start, end} = self.completion;
      const caretOffset = editor.selection.end;
      editor.setTextSelection(start, end);
      const isReferenced = editor.runCommand(referenceBlock, {locator, id}) !== null;
      if (!isReferenced) {
        editor.setTextSelection(caretOffset, caretOffset);
      }
      return isReferenced;
    }

    /** Writes the reference at once, so that typing can continue, and reverts it on a failure. */
    async function referenceOnOtherPage(locator, id) {
      const {documents, editor} = getGraph();
      const typedText = editor.text.slice(self.completion.start, self.completion.end);
      const reference = `((${id}))`;
      replaceCompletion(reference);
      const isReferenced = (await documents.editBlock(locator, ensureBlockId, {id})) !== null;
      const start = editor.text.indexOf(reference);
      if (!isReferenced && start !== -1) {
        editor.replaceText(start, start + reference.length, typedText);
      }
      return isReferenced;
    }

    return {
      replaceCompletion,

      setDefaultChoice(defaultChoice) {
        self.defaultChoice = defaultChoice;
      },

      /**
       * Handles Enter: chooses the first suggestion, or else moves the caret past the closing
       * brackets. Returns false when neither applies.
       */
      acceptCompletion() {
        const {completion, defaultChoice, textAfterCaret} = self;
        if (self.isAcceptedByEnter && defaultChoice?.query === completion.query) {
          defaultChoice.choose();
          return true;
        }
        if (textAfterCaret !== '') {
          getGraph().editor.replaceText(completion.end, completion.end, '');
          return true;
        }
        return false;
      },

      /** Resolves with the rows of `index.suggestPages`, then `{title, isNew}` for an unknown name. */
      async listPages(query) {
        const {config, index} = getGraph();
        const title = query.trim();
        const pageKey = getPageKey(title, config);
        // Each save indexes the unfinished reference itself as a page without a file.
        const pages = (await index.suggestPages(title)).filter(
          page => page.path || page.aliasOf || page.title !== title || page.backlinkCount > 1,
        );
        const isNew =
          !findTitleError(title, config) && pages.every(page => page.pageKey !== pageKey);
        return isNew ? [...pages, {title, pageKey, isNew}] : pages;
      },

      /** Resolves with the matching IndexedBlocks, less the edited block. */
      async listBlocks(query) {
        const {editor, index} = getGraph();
        const {openDocument, blockKey} = editor;
        if (!openDocument || query.trim() === '') {
          return [];
        }
        const position = findBlockIndex(openDocument.document, blockKey);
        const blocks = await index.suggestBlocks(query);
        return blocks.filter(
          block => block.path !== openDocument.path || block.position !== position,
        );
      },

      /** Resolves with `{key}` for the keys in use, then `{key, isNew}` for an unknown one. */
      async listPropertyKeys(query) {
        const keys = await getGraph().index.suggestPropertyKeys(query);
        const typedKey = normalizePropertyKey(query);
        const isNew =
          isValidPropertyKey(typedKey) && !isHiddenProperty(typedKey) && !keys.includes(typedKey);
        return [...keys.map(key => ({key})), ...(isNew ? [{key: typedKey, isNew}] : [])];
      },

      async listPropertyValues(key, query) {
        const values = await getGraph().index.suggestPropertyValues(
          normalizePropertyKey(key),
          query,
        );
        return values.filter(value => value !== query.trim());
      },

      choosePage(title) {
        const {openDocument} = getGraph().editor;
        const isTag = self.completion?.kind === 'tag';
        replaceCompletion(
          isTag ? `${formatTag(title, openDocument.document.format)} ` : `[[${title}]]`,
        );
      },

      /** Writes a reference to `indexedBlock`, which gains an id if it has none. */
      async chooseBlock(indexedBlock) {
        if (!self.completion) {
          return;
        }
        const {id} = getBlockFields(indexedBlock);
        if (id) {
          replaceCompletion(`((${id}))`);
          return;
        }
        const isOnEditedPage = indexedBlock.path === getGraph().editor.openDocument.path;
        const createReference = isOnEditedPage ? referenceOnEditedPage : referenceOnOtherPage;
        if (!(await createReference(indexedBlock, createUuid()))) {
          showNotice('That block has changed. Search for it again.');
        }
      },

      choosePropertyKey(key) {
        const {editor} = getGraph();
        const {start, end} = self.completion;
        editor.replaceText(Math.max(0, start - 1), end, '');
        editor.runCommand(addProperty, {key});
      },

      /** Inserts a `{name, block}` of `index.listTemplates` at the editor's caret. */
      async insertTemplate({name, block}) {
        const {config, editor, index} = getGraph();
        const templateBlocks = await index.listBlockSubtree(block);
        if (editor.mode !== 'text') {
          return;
        }
        const {path, document} = editor.openDocument;
        const pageTitle = getPageIdentity(path, document, config).title;
        if (
          !editor.runCommand(insertTemplate, {templateBlocks, now: new Date(), pageTitle, config})
        ) {
          showNotice(`The template “${name}” is empty`);
        }
      },
    };
  });
