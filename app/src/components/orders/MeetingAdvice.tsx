import type { Order } from '@social-commerce/domain/orders/schemas';
import type { Party } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { shareText } from '@/platform/sharing';

import { meetingPlan } from './meetingPlan';

const ADVICE: [IconName, string][] = [
  ['wb-sunny', 'Meet by day, in a busy public place.'],
  ['group', 'Bring an adult you trust.'],
  ['no-crash', "Never go into someone's home or car."],
  ['directions-walk', 'If anything feels wrong, leave. You owe nobody a reason.'],
];

export function MeetingAdvice({ order, role }: { order: Order; role: Party }): ReactElement {
  const showToast = useToast();
  const [tell] = useTask(async () => {
    if ((await shareText(meetingPlan(order, role))) === 'copied')
      showToast('Copied. Paste it into a message.');
  });
  return (
    <Section title="Meet safely" className="gap-3 border-accent/40 bg-accent-soft">
      {ADVICE.map(([icon, advice]) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} size={20} color="accent" />
          <Text variant="small" className="flex-1">
            {advice}
          </Text>
        </View>
      ))}
      <Button label="Tell a trusted adult" icon="share" variant="outline" onPress={() => void tell()} />
    </Section>
  );
}
