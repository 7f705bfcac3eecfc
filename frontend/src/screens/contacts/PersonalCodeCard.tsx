import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EnterCodeSheet } from '../../components/groups/EnterCodeSheet';
import { PersonalInviteSheet } from '../../components/groups/InviteCodeSheet';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useViewer } from '../../context/ViewerContext';

export function PersonalCodeCard(): ReactElement {
  const showSheet = useShowSheet();
  const [sport = 'tennis'] = useViewer().sports;

  return (
    <HeroCard sport={sport}>
      <Column gap={4}>
        <AppText variant="heroTitle" color="onFill">
          Met on court?
        </AppText>
        <AppText color="onFillMuted">Swap codes and you’re contacts at once.</AppText>
      </Column>
      <Row gap={8} canWrap>
        <Button
          isSmall
          variant="accent"
          icon="qr-code"
          label="My code"
          onPress={() => showSheet(<PersonalInviteSheet />)}
        />
        <Button isSmall variant="onFill" label="Enter a code" onPress={() => showSheet(<EnterCodeSheet />)} />
      </Row>
    </HeroCard>
  );
}
