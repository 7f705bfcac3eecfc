import { messageTextSchema } from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/layout';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { TextField } from '../TextField';
import { FooterBar } from './Footer';

/** Children, such as quick actions, go above the field. */
interface ComposerProps extends PropsWithChildren {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `text` once nothing can be lost. */
  onSend: (text: string) => void;
  isBusy?: boolean;
}

/** The field for a message, comment or coach question. */
export function Composer({
  label,
  text,
  onChangeText,
  onSend,
  isBusy = false,
  children,
}: ComposerProps): ReactElement {
  const { data: trimmedText = '', error } = messageTextSchema.safeParse(text);

  return (
    <FooterBar>
      {children}
      <FieldError message={error?.issues[0]?.message} />
      <Row gap={8} align="flex-end">
        <Column isFlexible>
          <TextField
            isLabelHidden
            multiline
            label={label}
            placeholder={label}
            value={text}
            onChangeText={onChangeText}
            style={[styles.input, text === '' && styles.emptyInput]}
          />
        </Column>
        <IconButton
          isPrimary
          icon="arrow-up"
          label="Send"
          isDisabled={isBusy || trimmedText === ''}
          onPress={() => onSend(trimmedText)}
        />
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET - 2, maxHeight: 130, paddingVertical: 10 },
  emptyInput: { height: TOUCH_TARGET - 2 },
});
