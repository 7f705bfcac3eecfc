import {
  TOURNAMENT_ENTRY_LIMITS,
  TOURNAMENT_FORMAT_NAMES,
  TOURNAMENT_FORMATS,
  type TournamentFormat,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import Svg, { Path } from 'react-native-svg';

import type { TournamentFieldsProps } from './formValues';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';
import { RADII } from '../../../theme/layout';

/** `diagramPath` draws a bracket, or a grid of results. */
const FORMAT_DETAILS: Record<TournamentFormat, { summary: string; diagramPath: string }> = {
  single_elimination: {
    summary: 'Lose and you’re out',
    diagramPath: 'M2 3H14V13H2M2 25H14V35H2M14 8H27V30H14M27 19H40',
  },
  round_robin: {
    summary: 'Everyone meets once',
    diagramPath: 'M2 3H38V35H2ZM14 3V35M26 3V35M2 13.7H38M2 24.3H38M2 3L38 35',
  },
};

interface FormatTileProps {
  format: TournamentFormat;
  isSelected: boolean;
  onPress: () => void;
}

function FormatTile({ format, isSelected, onPress }: FormatTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { summary, diagramPath } = FORMAT_DETAILS[format];
  const color = isSelected ? 'link' : 'textMuted';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Row align="flex-start" justify="space-between" style={styles.diagramRow}>
        <Svg width={42} height={38}>
          <Path
            d={diagramPath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={22} color={color} />
      </Row>
      <AppText variant="bodyStrong">{TOURNAMENT_FORMAT_NAMES[format]}</AppText>
      <AppText
        variant="caption"
        color="textMuted"
      >{`${summary}. Up to ${TOURNAMENT_ENTRY_LIMITS[format]} entries.`}</AppText>
    </Touchable>
  );
}

export function FormatField({ control }: TournamentFieldsProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'settings.format' });

  return (
    <Section label="Format">
      <Row role="radiogroup" align="stretch">
        {TOURNAMENT_FORMATS.map((format) => (
          <FormatTile
            key={format}
            format={format}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    gap: 2,
    padding: 13,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.link, backgroundColor: colors.linkTint },
  diagramRow: { marginBottom: 8 },
}));
