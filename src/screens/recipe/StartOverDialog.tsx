import { Dialog } from '../../components/Dialog';
import { useCookingActions } from '../../hooks/useCooking';

export function StartOverDialog({ recipeId, onClose }: { recipeId: string; onClose: () => void }) {
  const cookingActions = useCookingActions(recipeId);

  function resetCooking() {
    onClose();
    cookingActions.end();
  }

  return (
    <Dialog
      destructive
      title="Start this dish over?"
      message="Its timers stop, and it goes back to the first step."
      confirmLabel="Start over"
      onConfirm={resetCooking}
      onCancel={onClose}
    />
  );
}
