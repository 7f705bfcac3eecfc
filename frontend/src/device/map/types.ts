import type { Coordinates, SearchArea, Sport } from '@crosscourt/domain';

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  sport: Sport;
  /** Read by screen readers. */
  label: string;
  isSelected: boolean;
}

/** The map fills its parent. It can be panned and zoomed only if it has a press handler. */
export interface SessionMapProps {
  /** The map moves to this area whenever its values change. */
  area: SearchArea;
  pins: MapPin[];
  onPinPress?: (pinId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}
