import { SPORT_NAMES } from '@crosscourt/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountSection } from './AccountSection';
import { PreferenceSections } from './PreferenceSections';
import { SignOutSheet } from './SignOutSheet';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { Avatar } from '../../components/players/Avatar';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useViewer } from '../../context/ViewerContext';
import type { RootScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { id: userId, name, photoUrl, sports } = useViewer();
  const showSheet = useShowSheet();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <HeroCard
          sport={sports[0] ?? 'tennis'}
          onPress={() => navigation.navigate('PlayerProfile', { userId })}
        >
          <Row>
            <Avatar name={name} photoUrl={photoUrl} size={60} />
            <Column gap={2} isFlexible>
              <AppText variant="heading" color="onFill" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="caption" color="onFillMuted">
                View your profile
              </AppText>
            </Column>
            <Icon name="chevron-forward" color="onFill" />
          </Row>
        </HeroCard>
        <ListCard>
          <ListRow
            icon="person-outline"
            title="Edit profile"
            subtitle="Name, photo and home area"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            icon="tennisball-outline"
            tone="success"
            title="Sports and levels"
            subtitle={sports.map((sport) => SPORT_NAMES[sport]).join(', ')}
            onPress={() => navigation.navigate('SportLevels')}
          />
          <ListRow
            icon="people-outline"
            tone="warning"
            title="Contacts"
            subtitle="Requests and your invite code"
            onPress={() => navigation.navigate('Contacts')}
          />
        </ListCard>
        <PreferenceSections />
        <AccountSection />
        <Section label="About">
          <ListCard>
            <ListRow
              icon="help-buoy-outline"
              title="Report a problem"
              onPress={() => showSheet(<ReportSheet target={{ type: 'problem' }} />)}
            />
            <ListRow
              icon="document-text-outline"
              tone="neutral"
              title="Terms"
              onPress={() => navigation.navigate('Legal', { document: 'terms' })}
            />
            <ListRow
              icon="shield-checkmark-outline"
              tone="neutral"
              title="Privacy notice"
              onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
            />
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            tone="neutral"
            title="Sign out"
            onPress={() => showSheet(<SignOutSheet />)}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <Row gap={8} justify="center" style={{ marginTop: 8 }}>
          <Logo size={22} />
          <AppText
            variant="caption"
            color="textMuted"
          >{`Crosscourt ${Constants.expoConfig?.version ?? ''}`}</AppText>
        </Row>
      </ScrollContent>
    </Screen>
  );
}
