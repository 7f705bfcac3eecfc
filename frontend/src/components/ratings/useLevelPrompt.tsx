import { type Sport, SPORT_NAMES } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { useViewer } from '../../context/ViewerContext';
import { useCommand } from '../../hooks/useCommand';
import { useIsOnline } from '../../hooks/useNetwork';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DEFAULT_LEVEL, LevelCard } from './LevelCard';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../sheets/SheetHost';

function LevelSheet({ sport, onSaved }: { sport: Sport; onSaved: () => void }): ReactElement {
  const closeSheet = useCloseSheet();
  const [level, setLevel] = useState(DEFAULT_LEVEL);
  const addSport = useCommand('addSport', {
    onSuccess() {
      closeSheet();
      onSaved();
    },
  });

  return (
    <Sheet title={`Your ${SPORT_NAMES[sport].toLowerCase()} level`}>
      <AppText color="textMuted">
        A best guess is fine. Your rating settles over your first ten matches.
      </AppText>
      <LevelCard sport={sport} level={level} onChange={setLevel} />
      <Button
        label="Save and continue"
        isBusy={addSport.isPending}
        onPress={() => addSport.mutate({ sport, level })}
      />
    </Sheet>
  );
}

/**
 * Returns a function that calls `onReady`, after asking for the viewer's level if they have no rating in
 * `sport`. Offline it does not ask, because the answer could not be saved.
 */
export function useLevelPrompt(): (sport: Sport, onReady: () => void) => void {
  const { ratings } = useViewer();
  const isOnline = useIsOnline();
  const showSheet = useShowSheet();

  return function ensureLevel(sport, onReady) {
    if (ratings[sport] || !isOnline) onReady();
    else showSheet(<LevelSheet sport={sport} onSaved={onReady} />);
  };
}
