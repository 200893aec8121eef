import {printSelection} from '../../src/outline/print_selection';
import {parseMarkedText} from '../support/run_command';

function printMarkedText(markedText, format) {
  const {document, selection} = parseMarkedText(markedText, format);
  return printSelection(document, selection);
}

test('prints one block as its text, without hidden properties', () => {
  expect(printMarkedText('- a|\n  heading:: true\n', 'markdown')).toBe('a');
});

test('prints a nested subtree as a top-level outline', () => {
  expect(printMarkedText('* a\n** b|\n*** c\n', 'org')).toBe('* b\n** c');
});
