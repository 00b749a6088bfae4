import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { classes } from '@/lib/classes';
import { Tappable } from '@/platform/Tappable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or a picture. */
  leading?: ReactNode;
  /** Takes the chevron's place. It lies outside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  className?: string;
}

// Where the trailing part would leave the words less than this basis, it drops below them.
const BODY = 'min-h-14 shrink grow basis-40 flex-row items-center gap-3 py-3';

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  destructive,
  className,
}: Props): ReactElement {
  const cramped = useIsCramped();
  const bodyClasses = classes(BODY, cramped && 'basis-56');
  const body = (
    <>
      {icon && !cramped && <Icon name={icon} color={destructive ? 'danger' : 'secondary'} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={destructive ? 'danger' : 'primary'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && trailing === undefined && !(cramped && leading) && (
        <Icon name="chevron-right" color="secondary" />
      )}
    </>
  );
  return (
    <View className={classes('flex-row flex-wrap items-center gap-x-2 px-4', className)}>
      {onPress ? (
        <Tappable role="button" onPress={onPress} className={classes(bodyClasses, 'active:opacity-60')}>
          {body}
        </Tappable>
      ) : (
        <View className={bodyClasses}>{body}</View>
      )}
      {trailing ? <View className="ml-auto flex-row items-center gap-2 py-1">{trailing}</View> : null}
    </View>
  );
}
