import { formatOrdinal } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '../Button';
import { ChipSelect } from '../Chip';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

interface MovePositionSheetProps {
  title: string;
  /** One-based, as is the argument of `onSubmit`. */
  currentPosition: number;
  positionCount: number;
  /** If it returns a promise, the sheet stays open until it resolves. */
  onSubmit: (position: number) => unknown;
}

/** Asks for the new position of one item in an ordered list, such as a ladder entry or a seed. */
export function MovePositionSheet({
  title,
  currentPosition,
  positionCount,
  onSubmit,
}: MovePositionSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(String(currentPosition));
  const position = Number(text);
  const submission = useMutation({
    mutationFn: () => Promise.resolve(onSubmit(position)),
    onSuccess: closeSheet,
  });

  const isValid = Number.isInteger(position) && position >= 1 && position <= positionCount;
  const basePosition = isValid ? position : currentPosition;
  const shortcuts = [
    { label: 'Top', value: 1 },
    { label: 'Up one', value: Math.max(1, basePosition - 1) },
    { label: 'Down one', value: Math.min(positionCount, basePosition + 1) },
    { label: 'Bottom', value: positionCount },
  ];

  return (
    <Sheet title={title}>
      <ChipSelect canWrap options={shortcuts} value={null} onChange={(value) => setText(String(value))} />
      <TextField
        label="New position"
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        hint={`Now ${formatOrdinal(currentPosition)} of ${positionCount}.`}
        error={isValid ? null : `Enter a position from 1 to ${positionCount}.`}
      />
      <Button
        label={isValid ? `Move to ${formatOrdinal(position)}` : 'Move'}
        isDisabled={!isValid || position === currentPosition}
        isBusy={submission.isPending}
        onPress={submission.mutate}
      />
    </Sheet>
  );
}
