import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { createThemedStyles } from '../../context/ThemeContext';
import type { HealthSyncProblem } from '../../device/health/connectionStorage';
import type { HealthSource } from '../../device/health/types';
import { showErrorToast } from '../../utils/feedback';

const ACCESS_TEXTS = {
  denied: {
    title: 'Access is turned off',
    message: 'Crosscourt can’t read your health data. You can turn access on in your phone’s settings.',
  },
  no_samples: {
    title: 'No health data found',
    message: 'If you wore your device, access may be turned off in your phone’s settings.',
  },
};

interface SyncProblemNoticeProps {
  source: HealthSource;
  problem: HealthSyncProblem;
}

/** Explains `problem` and, where missing access can be its cause, how to grant it. */
export function SyncProblemNotice({ source, problem }: SyncProblemNoticeProps): ReactElement {
  const styles = useStyles();

  if (problem === 'read_failed') {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="Not everything synced"
        message={`${source.name} didn’t answer for every activity. What you synced before is safe. Try again in a moment.`}
      />
    );
  }

  return (
    <Column>
      <Notice tone="warning" icon="lock-closed-outline" {...ACCESS_TEXTS[problem]} />
      {source.accessSteps.map((step, index) => (
        <Row key={step} accessible gap={10}>
          <Column align="center" justify="center" style={styles.stepNumber}>
            <AppText variant="tag" color="link" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </Column>
          <AppText isFlexible>{step}</AppText>
        </Row>
      ))}
      <Button
        label="Open settings"
        icon="settings-outline"
        onPress={() => source.openSettings().catch(showErrorToast)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepNumber: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.linkTint },
}));
