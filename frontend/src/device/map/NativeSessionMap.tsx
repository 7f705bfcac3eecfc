import type { SessionMapProps } from './types';

// STARTER
export function NativeSessionMap(_props: SessionMapProps): null {
  return null;
}
