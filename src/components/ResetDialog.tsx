import { useState } from 'react';

import { useStore } from '../context/StoreContext';
import { dateText } from '../domain/calendar';
import { useToday } from '../hooks/useClock';
import { usePreference, useSetPreferences } from '../hooks/usePreference';
import { useSwaps } from '../hooks/useSwaps';
import { hideToast, showToast } from '../services/toast';
import { Dialog } from './Dialog';

const WHAT_GOES =
  'This clears your cooked meals, completed days, shopping checks and swaps. Saved recipes, reminders, settings and your purchase stay.';
const SWAPS_GO =
  'The original ingredients come back in your swapped recipes, and so do their allergens.';

/** Asks before resetting progress, then offers to move a start date to today. */
export function ResetDialog({ onClose }: { onClose: () => void }) {
  const { resetProgress } = useStore();
  const hasSwaps = useSwaps().length > 0;
  const startDate = usePreference('startDate');
  const setPreferences = useSetPreferences();
  const today = useToday();
  const [wasReset, setWasReset] = useState(false);

  function finish() {
    showToast('Progress reset');
    onClose();
  }

  if (wasReset && startDate) {
    return (
      <Dialog
        title="Begin from Day 1?"
        message={`Your progress is cleared. Your start date is still ${dateText(startDate)}.`}
        confirmLabel="Start again today"
        cancelLabel="Keep my start date"
        onConfirm={() => {
          setPreferences({ startDate: today });
          finish();
        }}
        onCancel={finish}
      />
    );
  }
  return (
    <Dialog
      destructive
      title="Reset progress?"
      message={hasSwaps ? `${WHAT_GOES}\n\n${SWAPS_GO}` : WHAT_GOES}
      confirmLabel="Reset progress"
      onConfirm={() => {
        // An Undo still on screen would bring back part of what is being cleared.
        hideToast();
        resetProgress();
        if (startDate) setWasReset(true);
        else finish();
      }}
      onCancel={onClose}
    />
  );
}
