import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type Tone, tones } from '@/theme';

import { Text } from './Text';

const avatarTones = ['info', 'orange', 'violet', 'success'] as const;
const profileSize = 84;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'info';
}

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  /** The large outlined form for the header band. */
  profile?: boolean;
}

export function Avatar({ name, tone = getNameTone(name), profile }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        profile ? styles.profile : { backgroundColor: tones[tone].background },
      ]}
    >
      <Text
        variant={profile ? 'display' : 'bodyStrong'}
        color={profile ? 'primary' : tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  profile: {
    width: profileSize,
    height: profileSize,
    borderWidth: 3,
    borderColor: colors.button,
    backgroundColor: colors.headerControl,
  },
});
