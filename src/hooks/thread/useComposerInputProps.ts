import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface ComposerInputOptions {
  inputRef: RefObject<TextInput | null>;
  text: string;
  onEnter(): void;
}

/** On a phone, a multiline input grows by itself and Return inserts a line break. */
export function useComposerInputProps(_options: ComposerInputOptions): TextInputProps {
  return {};
}
