import { matchesSearch, normalizeSearchText } from '@longarc/core/text/names';
import { useState, type ReactNode } from 'react';

import { OptionList, type OptionListProps } from '../forms/OptionList';
import { SearchField } from '../forms/SearchField';
import { Sheet } from './Sheet';

/** A shorter list fits on the screen, and needs no search field. */
const MIN_SEARCHABLE_COUNT = 9;

interface OptionSheetProps<Value> extends Omit<OptionListProps<Value>, 'searchTerm'> {
  title: string;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** Picks one option, and closes when it is picked. */
export function OptionSheet<Value>({
  title,
  onSelect,
  onClose,
  children,
  ...listProps
}: OptionSheetProps<Value>) {
  const isSearchable = listProps.options.length >= MIN_SEARCHABLE_COUNT;
  const List = isSearchable ? SearchableOptionList : OptionList;
  return (
    <Sheet title={title} isFullHeight={isSearchable} onClose={onClose}>
      <List
        {...listProps}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
      {children}
    </Sheet>
  );
}

function SearchableOptionList<Value>({ options, ...listProps }: OptionListProps<Value>) {
  const [searchTerm, setSearchTerm] = useState('');
  const getRank = ({ label }: { label: string }) =>
    normalizeSearchText(label).startsWith(normalizeSearchText(searchTerm)) ? 0 : 1;
  const matchingOptions = options
    .filter(({ label, keywords = '' }) => matchesSearch(`${label} ${keywords}`, searchTerm))
    .sort((a, b) => getRank(a) - getRank(b));
  return (
    <>
      <SearchField value={searchTerm} onChangeText={setSearchTerm} />
      <OptionList {...listProps} options={matchingOptions} searchTerm={searchTerm} />
    </>
  );
}
