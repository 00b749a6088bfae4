import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEditMeMutation } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useSession';

const NOTES = {
  welcome: {
    icon: 'verified-user',
    title: 'Welcome! Your account is protected',
    text: "You can buy, bid and sell, by pickup. Strangers can't message you, and you approve your followers. The app tells no other member your age.",
    link: 'Your protections',
  },
  adult: {
    icon: 'cake',
    title: "You're 18. Happy birthday!",
    text: 'Auctions of your own, delivery and shipping are open to you. Anyone can now message you. Whether you go on approving followers is your choice.',
    link: 'See what changed',
  },
} as const;

/** A teen's welcome, or the note at 18. It stays until the member has put it away, on any device. */
export function AgeNote(): ReactElement | null {
  const navigation = useNavigation();
  const { ageNote } = useMe();
  const [save, saving] = useAction(useEditMeMutation());
  if (!ageNote) return null;
  const { icon, title, text, link } = NOTES[ageNote];
  return (
    <View className="mx-4 my-3 gap-3 rounded-3xl border border-accent/40 bg-accent-soft p-4">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color="accent" />
        <Text role="heading" aria-level={2} variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="small">{text}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button label={link} size="sm" onPress={() => navigation.navigate('Protections')} />
        <Button
          label="Got it"
          size="sm"
          variant="outline"
          loading={saving}
          onPress={() => void save({ body: { ageNoteRead: ageNote } })}
        />
      </View>
    </View>
  );
}
