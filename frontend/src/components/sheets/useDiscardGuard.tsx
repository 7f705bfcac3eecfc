import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { useShowSheet } from './SheetHost';

/** Asks before a form with unsaved changes is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
      return;
    }
    showSheet(
      <ConfirmSheet
        title="Discard changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(action)}
      />,
    );
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
