import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { refusal } from '@/api/errors';
import { useSafetyContactQuery } from '@/api/privacy';
import { Loaded } from '@/components/lists/Loaded';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/useAction';

function writeTo(email: string): Promise<unknown> {
  return openURL(`mailto:${email}`).catch(() => {
    throw refusal('no_mail_app', 'No mail app opened. Copy the address instead.');
  });
}

export function SafetyContact(): ReactElement {
  const [write] = useTask(writeTo);
  return (
    <Section
      title="Safety contact"
      description="The operator of this market, for safety and privacy questions."
    >
      <Loaded
        query={useSafetyContactQuery()}
        banner={false}
        skeleton={<Text tone="secondary">Loading…</Text>}
      >
        {({ email }) =>
          email ? (
            <>
              <Text variant="strong" selectable>
                {email}
              </Text>
              <Button
                label="Write an e-mail"
                icon="mail-outline"
                variant="outline"
                onPress={() => void write(email)}
              />
            </>
          ) : (
            <Text>
              They haven&apos;t given an address yet. To reach a moderator, choose Report in any More menu.
            </Text>
          )
        }
      </Loaded>
    </Section>
  );
}
