import { inviteInputSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCommand } from '../../hooks/useCommand';
import { FONTS } from '../../theme/typography';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetHost';

/** Takes the code of a group or a player. It is checked here, so that a wrong one can be corrected. */
export function EnterCodeSheet(): ReactElement {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const form = useForm({ resolver: zodResolver(inviteInputSchema), defaultValues: { code: '' } });
  const codeCheck = useCommand('previewInvite', {
    onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
  });

  function openInvite(code: string): void {
    closeSheet();
    navigation.navigate('Invite', { code });
  }
  const submitCode = form.handleSubmit(({ code }) =>
    codeCheck.mutate({ code }, { onSuccess: () => openInvite(code) }),
  );

  return (
    <Sheet title="Enter a code">
      <AppText color="textMuted">Type the code from a group or a player, or paste their invite link.</AppText>
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
        style={styles.input}
      />
      <Button label="Continue" isBusy={codeCheck.isPending} onPress={submitCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: FONTS.figure, fontSize: 30, letterSpacing: 3, textAlign: 'center' },
});
