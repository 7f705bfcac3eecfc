import type { ReactElement } from 'react';

import { LEGAL_DOCUMENTS } from './legalDocuments';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Layout';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import type { RootScreenProps } from '../../navigation/routes';

/** Also opens from the sign-in screen, so it uses nothing that needs an account. */
export function LegalScreen({ route }: Pick<RootScreenProps<'Legal'>, 'route'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <BareScreen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {sections.map(({ icon, heading, text }) => (
          <Card key={heading}>
            <Row>
              <IconSquare icon={icon} size={36} />
              <AppText role="heading" variant="button" isFlexible>
                {heading}
              </AppText>
            </Row>
            <AppText selectable>{text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </BareScreen>
  );
}
