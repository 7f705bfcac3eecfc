import { formatInviteCode, type Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/layout';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { Column } from '../Layout';
import { QrCode } from '../QrCode';

const QR_CODE_SIZE = 164;

interface InviteCodeCardProps {
  ownerName: string;
  sport: Sport;
  code: string;
  url: string;
}

export function InviteCodeCard({ ownerName, sport, code, url }: InviteCodeCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <HeroCard sport={sport} style={styles.card}>
      {/* Dark on white with a margin in both appearances, because not every camera reads an inverted code. */}
      <View
        accessible
        role="img"
        aria-label="QR code of the invite link"
        style={[styles.qrFrame, { backgroundColor: colors.onFill }]}
      >
        <QrCode value={url} size={QR_CODE_SIZE} color={colors.onAccent} />
      </View>
      <Column gap={0}>
        <AppText
          selectable
          aria-label={`Invite code ${[...code].join(' ')}`}
          variant="figureLarge"
          color="accent"
          align="center"
          style={styles.code}
        >
          {formatInviteCode(code)}
        </AppText>
        <AppText variant="bodyStrong" color="onFill" align="center" numberOfLines={2}>
          {ownerName}
        </AppText>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8 },
  qrFrame: { padding: 18, borderRadius: RADII.card },
  code: { letterSpacing: 3 },
});
