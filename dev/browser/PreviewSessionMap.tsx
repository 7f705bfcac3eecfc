import type { SessionMapProps } from '../../frontend/src/device/map/types';

// STARTER
export function PreviewSessionMap(_props: SessionMapProps): null {
  return null;
}
