import { useNavigation } from '@react-navigation/native';
import { mayPromote, type TargetType } from '@social-commerce/domain/promotions/terms';

import type { MenuAction } from '@/components/ui/ActionSheet';
import { useMe } from '@/hooks/useSession';

import { PROMOTE_OFFERED } from './promoteOffered';

/** The Promote entry of a menu for the member's own content. False in a build that hides it. */
export function usePromoteAction(): (targetType: TargetType, targetId: string) => MenuAction | false {
  const navigation = useNavigation();
  const { abilities } = useMe();
  return (targetType, targetId) =>
    PROMOTE_OFFERED && {
      label: 'Promote',
      description: mayPromote(abilities, targetType)
        ? 'Show it to more people as a sponsored card.'
        : 'Until you are 18, only listings can be promoted.',
      icon: 'campaign',
      onPress: () => navigation.navigate('Promote', { targetType, targetId }),
    };
}
