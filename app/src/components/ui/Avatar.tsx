import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
}

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase() || (Array.from(name)[0] ?? '');
}

/** Screen readers skip it, since the name always stands beside it. */
export function Avatar({ name, uri, size = 48 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-divider bg-accent-soft"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Picture uri={uri} fallbackIcon="person" className="h-full w-full" />
      ) : (
        <Text
          variant="strong"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
        >
          {initials(name)}
        </Text>
      )}
    </View>
  );
}
