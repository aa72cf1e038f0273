import { matchesSearch } from '@longarc/core/text/names';
import { useState, type ReactNode } from 'react';

import { OptionList, type OptionListProps } from '../forms/OptionList';
import { SearchField } from '../forms/SearchField';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends Omit<OptionListProps<Value>, 'searchTerm'> {
  title: string;
  isSearchable?: boolean;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** Picks one option, and closes when it is picked. */
export function OptionSheet<Value>({
  title,
  isSearchable = false,
  onSelect,
  onClose,
  children,
  ...listProps
}: OptionSheetProps<Value>) {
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
  const matchingOptions = options.filter(({ label, keywords = '' }) =>
    matchesSearch(`${label} ${keywords}`, searchTerm),
  );
  return (
    <>
      <SearchField value={searchTerm} onChangeText={setSearchTerm} />
      <OptionList {...listProps} options={matchingOptions} searchTerm={searchTerm} />
    </>
  );
}
