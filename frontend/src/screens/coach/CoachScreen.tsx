import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { CoachChat } from './CoachChat';
import { useCoachChat } from './useCoachChat';
import { buildOptions } from '../../components/Chip';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps } from '../../navigation/routes';
import { Notebook } from '../notes/Notebook';

const TAB_OPTIONS = buildOptions({ chat: 'Chat', notebook: 'Notebook' });

export function CoachScreen({ navigation, route }: TabScreenProps<'Coach'>): ReactElement {
  const { tab = 'chat', opponentId, sport } = route.params ?? {};
  // The chat's state is held here, so that an unsent question survives a visit to the notebook.
  const chat = useCoachChat();

  const startRequestedPlan = useEffectEvent(() => {
    if (opponentId === undefined) return;
    navigation.setParams({ tab: 'chat', opponentId: undefined, sport: undefined });
    chat.askForPlan(opponentId, sport);
  });
  useEffect(() => startRequestedPlan(), [opponentId]);

  return (
    <Screen>
      <TabHeader title="Coach">
        <SegmentedControl
          options={TAB_OPTIONS}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </TabHeader>
      {tab === 'chat' ? <CoachChat chat={chat} /> : <Notebook />}
    </Screen>
  );
}
