import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

export function QrCode({ value, size, color }: QrCodeProps): ReactElement {
  const modules = [...toQR(value)];
  const columnCount = Math.sqrt(modules.length);
  const squares = modules.map((isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
