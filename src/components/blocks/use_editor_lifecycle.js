import {useCallback, useEffect} from 'react';
import {BackHandler} from 'react-native';
import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {indentBlocks} from '../../outline/indent_blocks';
import {outdentBlocks} from '../../outline/outdent_blocks';
import {useGraph, useServices} from '../app_context';

const HARDWARE_KEY_COMMANDS = {tab: indentBlocks, shiftTab: outdentBlocks};

/**
 * Ties the graph's one editor to the focused screen, which displays `sections`.
 * `showsSelection` tells whether the screen has a row for the editor's block. Returns whether the
 * screen is editing.
 */
export function useEditorLifecycle(sections, showsSelection) {
  const {editor} = useGraph();
  const {hardwareKeys} = useServices();
  const isFocused = useIsFocused();
  const isEditing = isFocused && showsSelection;

  useEffect(() => {
    if (isFocused) {
      const openDocuments = sections.map(section => section.openDocument);
      editor.setDisplayedOutline(openDocuments, sections[0]?.zoomBlockKey);
    }
  }, [editor, isFocused, sections]);

  useFocusEffect(
    useCallback(() => {
      return () => {
        // Selected blocks outlive the screen's focus, because "Move to page" acts on them.
        if (editor.mode === 'text') {
          editor.stopEditing();
        }
      };
    }, [editor]),
  );

  const hasHiddenSelection = isFocused && editor.mode !== null && !showsSelection;
  useEffect(() => {
    if (hasHiddenSelection) {
      editor.stopEditing();
    }
  }, [editor, hasHiddenSelection]);

  useEffect(() => {
    if (isEditing) {
      return hardwareKeys.subscribe(key => editor.runCommand(HARDWARE_KEY_COMMANDS[key]));
    }
  }, [editor, hardwareKeys, isEditing]);

  useEffect(() => {
    if (isEditing) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        editor.stopEditing();
        return true;
      });
      return () => subscription.remove();
    }
  }, [editor, isEditing]);

  return isEditing;
}
