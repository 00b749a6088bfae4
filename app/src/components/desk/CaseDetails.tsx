import type { Case } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REASON_WORDS, TARGET_NOUNS } from '@/components/reports/reportWords';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatAgo } from '@/lib/dates';

import { AccountRow } from './AccountRow';
import { CaseTags } from './CaseTags';
import { caseTitle } from './deskWords';
import { Evidence } from './Evidence';

const OUTCOMES = { open: '', actioned: ' · upheld', dismissed: ' · dismissed' };

export function CaseDetails({ reported }: { reported: Case }): ReactElement {
  const { content, context, reportedText, reports, subject } = reported;
  return (
    <>
      <Section title={caseTitle(reported)} className="gap-2">
        <CaseTags reported={reported} />
        {content ? (
          <Evidence {...content} />
        ) : (
          <Text tone="secondary">{`This ${TARGET_NOUNS[reported.targetType]} has been deleted.`}</Text>
        )}
        {reportedText && (
          <Notice
            tone="warning"
            icon="history"
            title="When it was reported, it read"
            message={reportedText}
          />
        )}
      </Section>
      {context.length > 0 && (
        <Section title="Context">
          {context.map(({ id, label, author, text, imageUrls }) => (
            <View key={id} className="gap-1 border-l-2 border-divider pl-3">
              <Text variant="caption" tone="secondary">
                {author ? `${label} · ${author.displayName}` : label}
              </Text>
              <Evidence text={text} imageUrls={imageUrls} />
            </View>
          ))}
        </Section>
      )}
      {subject && (
        <Section flush title="Member" description="Open to suspend them or correct their birth date.">
          <AccountRow member={subject} />
        </Section>
      )}
      <Section title="Reports">
        {reports.map(({ id, reason, note, status, reporter, createdAt }) => (
          <View key={id} className="gap-0.5">
            <Text variant="strong">{REASON_WORDS[reason].title}</Text>
            {note && <Text selectable>{note}</Text>}
            <Text variant="caption" tone="secondary">
              {`${reporter ? `@${reporter.handle}` : 'Deleted member'} · ${formatAgo(createdAt)}${OUTCOMES[status]}`}
            </Text>
          </View>
        ))}
      </Section>
    </>
  );
}
