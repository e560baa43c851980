import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const searchDebounceMs = 250;

/** `search` follows `searchText` once the user pauses, so that typing sends one request. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), searchDebounceMs);
  return { searchText, setSearchText, search };
}
