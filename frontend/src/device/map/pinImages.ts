import type { Sport } from '@crosscourt/domain';

import type { MapPin } from './types';
import selectedBeachTennisPin from '../../../assets/pins/beach-tennis-selected.png';
import beachTennisPin from '../../../assets/pins/beach-tennis.png';
import selectedPadelPin from '../../../assets/pins/padel-selected.png';
import padelPin from '../../../assets/pins/padel.png';
import selectedPickleballPin from '../../../assets/pins/pickleball-selected.png';
import pickleballPin from '../../../assets/pins/pickleball.png';
import selectedTennisPin from '../../../assets/pins/tennis-selected.png';
import tennisPin from '../../../assets/pins/tennis.png';

const PIN_SOURCES: Record<Sport, number> = {
  tennis: tennisPin,
  padel: padelPin,
  pickleball: pickleballPin,
  beach_tennis: beachTennisPin,
};

const SELECTED_PIN_SOURCES: Record<Sport, number> = {
  tennis: selectedTennisPin,
  padel: selectedPadelPin,
  pickleball: selectedPickleballPin,
  beach_tennis: selectedBeachTennisPin,
};

/** Returns the image of a pin and its size in points. Its tip is the middle of the bottom edge. */
export function getPinImage({ sport, isSelected }: MapPin): {
  source: number;
  width: number;
  height: number;
} {
  return isSelected
    ? { source: SELECTED_PIN_SOURCES[sport], width: 50, height: 60 }
    : { source: PIN_SOURCES[sport], width: 35, height: 42 };
}
