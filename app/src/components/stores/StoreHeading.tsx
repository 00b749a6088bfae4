import type { Store } from '@social-commerce/domain/stores/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { classes } from '@/lib/classes';

interface Props {
  store: Store;
  subtitle: string;
  /** A button at the end of the row. */
  children?: ReactNode;
}

export function StoreHeading({ store, subtitle, children }: Props): ReactElement {
  const cramped = useIsCramped();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <Avatar name={store.name} uri={store.logoUrl} size={64} />
      <View className={classes('shrink grow', cramped ? 'basis-full' : 'basis-32')}>
        <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.4}>
          {store.name}
        </Text>
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
