import { useState } from 'react';

/** A shorter list is quicker to scroll than to search. */
const DEFAULT_MIN_ROW_COUNT = 20;

interface NameSearch {
  /** Whether the screen shows its search field. */
  isSearchable: boolean;
  isSearching: boolean;
  setSearchText: (text: string) => void;
  matchesName: (name: string) => boolean;
}

/** Searches a fully loaded list of `rowCount` people on the phone, ignoring case. */
export function useNameSearch(rowCount: number, minRowCount = DEFAULT_MIN_ROW_COUNT): NameSearch {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';

  return {
    isSearchable: isSearching || rowCount >= minRowCount,
    isSearching,
    setSearchText,
    matchesName: (name) => name.toLowerCase().includes(searchText.toLowerCase()),
  };
}
