import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AccountEmailRow } from './AccountEmailRow';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/users';
import { NOTIFICATION_CATEGORY_STYLES } from '../../utils/notificationCategories';

export function NotificationSettingsScreen(): ReactElement {
  const { mutedCategories, isEmailEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  function changeCategory(category: NotificationCategory, isOn: boolean): void {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    updateSettings.mutate({ mutedCategories: isOn ? otherCategories : [...otherCategories, category] });
  }

  function renderCategory(category: NotificationCategory): ReactElement {
    const { name, icon, tone } = NOTIFICATION_CATEGORY_STYLES[category];
    return (
      <SwitchRow
        key={category}
        title={name}
        icon={icon}
        tone={tone}
        isOn={!mutedCategories.includes(category)}
        onChange={(isOn) => changeCategory(category, isOn)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <ScrollContent>
        <Section label="Alerts and reminders">
          <ListCard>{NOTIFICATION_CATEGORIES.map(renderCategory)}</ListCard>
          <AppText variant="caption" color="textMuted">
            What you turn off still appears in your inbox.
          </AppText>
        </Section>
        <Section label="When the app is closed">
          <ListCard>
            <SwitchRow
              icon="mail-outline"
              title="E-mail me deadlines"
              subtitle="Challenges, scores to confirm and waitlist places. Needs a verified address."
              isOn={isEmailEnabled}
              onChange={(isOn) => updateSettings.mutate({ isEmailEnabled: isOn })}
            />
            <AccountEmailRow />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
