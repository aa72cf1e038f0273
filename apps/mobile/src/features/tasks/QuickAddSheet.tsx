import { useState } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';

import { QuickAddForm } from './quickAdd/QuickAddForm';
import type { TaskDefaults } from './quickAdd/useQuickAddForm';

interface QuickAddSheetProps {
  defaults: TaskDefaults;
  onClose: () => void;
}

/** Adds tasks from one line of text each, and stays open for the next. */
export function QuickAddSheet({ defaults, onClose }: QuickAddSheetProps) {
  const [hasText, setHasText] = useState(false);
  return (
    <Sheet title={translate('tasks.addTask')} hasUnsavedChanges={hasText} onClose={onClose}>
      <QuickAddForm defaults={defaults} onHasTextChange={setHasText} onClose={onClose} />
    </Sheet>
  );
}
