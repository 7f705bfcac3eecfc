import type { DistanceUnit } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { buildOptions } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { type Appearance, createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useSettings, useUpdateSettings } from '../../hooks/users';
import type { IconName } from '../../theme/icons';
import { RADII } from '../../theme/layout';

const UNIT_OPTIONS = buildOptions<DistanceUnit>({ km: 'km', mi: 'miles' });

const APPEARANCE_OPTIONS: { value: Appearance; label: string; icon: IconName }[] = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'automatic', label: 'Automatic', icon: 'contrast-outline' },
];

function AppearanceSwitch(): ReactElement {
  const styles = useStyles();
  const { appearance, changeAppearance } = useTheme();

  return (
    <Row role="radiogroup" gap={8} align="stretch">
      {APPEARANCE_OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === appearance;
        const color = isSelected ? 'link' : 'textMuted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => changeAppearance(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function PreferenceSections(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <Section label="Appearance">
        <AppearanceSwitch />
      </Section>
      <Section label="Preferences">
        <ListCard>
          <ListRow
            icon="notifications-outline"
            tone="warning"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="speedometer-outline"
            tone="success"
            title="Units"
            control={
              <SegmentedControl
                options={UNIT_OPTIONS}
                value={settings.distanceUnit}
                onChange={(distanceUnit) => updateSettings.mutate({ distanceUnit })}
              />
            }
          />
        </ListCard>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
