import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { type PhotoChoice, usePickPhoto } from '../../hooks/profile';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Avatar } from '../players/Avatar';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';

function getPhotoUrl(photo: PhotoChoice): string | null {
  if ('currentUrl' in photo) return photo.currentUrl;
  return photo.jpegBase64 === null ? null : `data:image/jpeg;base64,${photo.jpegBase64}`;
}

interface PhotoFieldProps {
  name: string;
  value: PhotoChoice;
  onChange: (photo: PhotoChoice) => void;
}

export function PhotoField({ name, value, onChange }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const pickPhoto = usePickPhoto((jpegBase64) => onChange({ jpegBase64 }));
  const photoUrl = getPhotoUrl(value);

  return (
    <Column align="center" style={styles.container}>
      <Touchable aria-label="Profile photo" disabled={pickPhoto.isPending} onPress={() => pickPhoto.mutate()}>
        <Avatar name={name} photoUrl={photoUrl} size={104} />
        <View style={styles.badge}>
          {pickPhoto.isPending ? (
            <ActivityIndicator color={colors.onFill} />
          ) : (
            <Icon name="camera" size={18} color="onFill" />
          )}
        </View>
      </Touchable>
      <Row gap={28}>
        <TextButton label={photoUrl ? 'Change photo' : 'Add a photo (optional)'} onPress={pickPhoto.mutate} />
        {photoUrl !== null && (
          <TextButton label="Remove" color="danger" onPress={() => onChange({ jpegBase64: null })} />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: 12 },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: 3,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
