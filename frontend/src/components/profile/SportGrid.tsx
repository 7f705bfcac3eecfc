import { type Sport, SPORT_NAMES, SPORTS } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { createThemedStyles } from '../../context/ThemeContext';
import { SPORT_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { CourtLines } from '../artwork/CourtLines';
import { SportIcon } from '../artwork/SportIcon';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

interface SportGridProps {
  selectedSports: readonly Sport[];
  onToggle: (sport: Sport) => void;
}

export function SportGrid({ selectedSports, onToggle }: SportGridProps): ReactElement {
  const styles = useStyles();

  return (
    <Row canWrap align="stretch">
      {SPORTS.map((sport) => {
        const isSelected = selectedSports.includes(sport);
        const selectedStyle = { backgroundColor: SPORT_COLORS[sport], borderColor: SPORT_COLORS[sport] };
        return (
          <Touchable
            key={sport}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onToggle(sport)}
            style={[styles.tile, isSelected && selectedStyle]}
          >
            {isSelected && <CourtLines sport={sport} size={220} style={styles.courtLines} />}
            <Row justify="space-between" align="flex-start">
              <SportIcon sport={sport} size={56} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? 'accent' : 'textMuted'}
              />
            </Row>
            <AppText variant="button" color={isSelected ? 'onFill' : 'text'}>
              {SPORT_NAMES[sport]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 136,
    justifyContent: 'space-between',
    padding: SPACING.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  courtLines: { top: 0, right: -110 },
}));
