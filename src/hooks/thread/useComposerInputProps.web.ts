import { useLayoutEffect } from 'react';
import { useWindowDimensions, type TextInputProps } from 'react-native';

import type { ComposerInputOptions } from './useComposerInputProps';

/** Safari ends a composition before its Enter key event, and reports this key code for it. */
const COMPOSITION_KEY_CODE = 229;

function fitHeightToText(textArea: HTMLTextAreaElement): void {
  // Unlike a measured height, `field-sizing` also follows the placeholder and the font size.
  if (CSS.supports('field-sizing', 'content')) {
    textArea.style.setProperty('field-sizing', 'content');
    return;
  }
  textArea.style.height = 'auto';
  // An input in a hidden screen has no layout.
  if (textArea.scrollHeight > 0) textArea.style.height = `${textArea.scrollHeight}px`;
}

/** In a browser, the text area is resized to its text, and Enter without Shift calls `onEnter`. */
export function useComposerInputProps(options: ComposerInputOptions): TextInputProps {
  const { inputRef, text, onEnter } = options;
  const { width: windowWidth } = useWindowDimensions();
  useLayoutEffect(
    () => fitHeightToText(inputRef.current as unknown as HTMLTextAreaElement),
    [inputRef, text, windowWidth],
  );

  return {
    numberOfLines: 1,
    onKeyPress: (event) => {
      const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
      event.preventDefault();
      onEnter();
    },
  };
}
