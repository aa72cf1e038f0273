import type { ReactNode } from 'react';

import { DateTimeForm } from '../forms/DateTimeForm';
import { Sheet } from './Sheet';

interface TimeSheetProps {
  title: string;
  /** `HH:mm`. */
  value: string;
  onSelect: (time: string) => void;
  onClose: () => void;
  /** Shown under the Done button. */
  children?: ReactNode;
}

export function TimeSheet({ title, value, onSelect, onClose, children }: TimeSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimeForm
        mode="time"
        label={title}
        initialValue={value}
        onSubmit={(time) => {
          onClose();
          onSelect(time);
        }}
      />
      {children}
    </Sheet>
  );
}
