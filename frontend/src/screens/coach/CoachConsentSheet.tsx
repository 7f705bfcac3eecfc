import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { useUpdateSettings } from '../../hooks/users';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';

const DISCLOSURES: { icon: IconName; tone?: Tone; title: string; detail: string }[] = [
  { icon: 'chatbubble-outline', title: 'Your question', detail: 'With your recent chat on the same topic.' },
  {
    icon: 'stats-chart-outline',
    title: 'Your play',
    detail: 'Ratings, match records and your last 20 activities. A review adds your last 10 matches.',
  },
  {
    icon: 'person-outline',
    title: 'An opponent you choose',
    detail: 'Their first name and rating, and your notes on them.',
  },
  {
    icon: 'lock-closed-outline',
    tone: 'success',
    title: 'Never sent',
    detail: 'Health data, e-mail addresses or any other notes.',
  },
];

interface CoachConsentSheetProps {
  /** If true, the sheet offers to withdraw consent instead of asking for it. */
  hasConsent: boolean;
  onChanged?: () => void;
}

export function CoachConsentSheet({ hasConsent, onChanged }: CoachConsentSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const updateSettings = useUpdateSettings({
    successMessage: hasConsent ? 'The coach will ask before sending anything' : undefined,
    onSuccess() {
      closeSheet();
      onChanged?.();
    },
  });

  return (
    <Sheet title="What the coach sees">
      <AppText color="textMuted">
        The coach is an AI and can be wrong. To answer, we send this to an AI service:
      </AppText>
      <Card>
        {DISCLOSURES.map(({ icon, tone, title, detail }) => (
          <Row key={title} accessible align="flex-start">
            <IconSquare icon={icon} tone={tone} />
            <Column gap={1} isFlexible>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <Button
        label={hasConsent ? 'Stop sharing' : 'Agree and continue'}
        variant={hasConsent ? 'dangerTinted' : 'primary'}
        isBusy={updateSettings.isPending}
        onPress={() => updateSettings.mutate({ hasCoachConsent: !hasConsent })}
      />
      {!hasConsent && <Button label="Not now" variant="secondary" onPress={closeSheet} />}
    </Sheet>
  );
}
