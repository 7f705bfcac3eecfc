import { HEALTH_SYNC_DAY_COUNT } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { HealthSourceCard } from './HealthSourceCard';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';

export function WearablesScreen(): ReactElement {
  const { healthSources } = useServices();
  const { sports } = useViewer();

  return (
    <Screen>
      <ScreenHeader title="Wearables" />
      <ScrollContent>
        <HeroCard sport={sports[0] ?? 'tennis'} style={{ gap: 4 }}>
          <AppText variant="heroTitle" color="onFill">
            See your effort
          </AppText>
          <AppText color="onFillMuted">
            Add heart rate, calories, steps and distance to every activity you log.
          </AppText>
        </HeroCard>
        <Section label="Health sources">
          {healthSources.map((source) => (
            <HealthSourceCard key={source.id} source={source} />
          ))}
        </Section>
        <Section label="How it works">
          <ListCard>
            <ListRow
              icon="sync"
              title="Syncs by itself"
              subtitle={`When you log an activity or open the app. The first sync goes back ${HEALTH_SYNC_DAY_COUNT} days.`}
            />
            <ListRow
              icon="time-outline"
              tone="warning"
              title="Only your time on court"
              subtitle="Crosscourt keeps nothing from outside the activities you log."
            />
            <ListRow
              icon="lock-closed-outline"
              tone="success"
              title="Private to you"
              subtitle="Opponents, organisers and the coach never see your health data."
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
