import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

interface SearchText {
  inputText: string;
  setInputText: (text: string) => void;
  /** `inputText` trimmed and debounced, for a query. Undefined while it is blank. */
  searchText: string | undefined;
}

export function useSearchText(): SearchText {
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim()) || undefined;
  return { inputText, setInputText, searchText };
}
