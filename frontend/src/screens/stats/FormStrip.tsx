import type { FormResult } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { TONES } from '../../theme/colors';

const RESULT_NAMES: Record<FormResult, string> = { W: 'won', L: 'lost' };

function FormBadge({ result }: { result: FormResult }): ReactElement {
  const { colors } = useTheme();
  const size = useIsCompact() ? 19 : 22;
  const { foreground, background } = result === 'W' ? TONES.success : TONES.danger;

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] }}
    >
      <AppText variant="tag" color={foreground} allowFontScaling={false}>
        {result}
      </AppText>
    </Column>
  );
}

export function FormStrip({ form }: { form: FormResult[] }): ReactElement | null {
  if (form.length === 0) return null;

  const description = form.map((result) => RESULT_NAMES[result]).join(', ');
  return (
    <Column accessible aria-label={`Form, oldest first: ${description}`} gap={5} align="flex-end">
      <AppText variant="label" color="textMuted">
        Form
      </AppText>
      <Row gap={3}>
        {form.map((result, index) => (
          <FormBadge key={index} result={result} />
        ))}
      </Row>
    </Column>
  );
}
