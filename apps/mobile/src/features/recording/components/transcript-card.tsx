import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/ui/card';
import { SectionTitle, Text } from '@/shared/ui/text';

export function TranscriptCard({ transcript }: { transcript: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2">
      <SectionTitle>{t('record.transcript.heading')}</SectionTitle>
      <Text selectable>{transcript}</Text>
    </Card>
  );
}
