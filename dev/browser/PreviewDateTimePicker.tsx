import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { useTheme } from '../../frontend/src/context/ThemeContext';
import type { DateTimePickerProps } from '../../frontend/src/device/types';
import { RADII } from '../../frontend/src/theme/layout';
import { FONTS } from '../../frontend/src/theme/typography';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function PreviewDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];

  function changeValue(text: string): void {
    const instant = parse(text, pattern, value).getTime();
    if (!Number.isNaN(instant)) onChange(instant);
  }

  return (
    <input
      aria-label="Date and time"
      type={type}
      value={format(value, pattern)}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        padding: 15,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.input,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}
