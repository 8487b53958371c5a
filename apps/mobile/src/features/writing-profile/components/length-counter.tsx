import type { ReactNode } from 'react';

import { mergeClasses } from '@/shared/ui/merge-classes';
import { Text } from '@/shared/ui/text';

export function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  return (
    <Text
      className={mergeClasses(
        'font-medium text-xs text-muted tabular-nums',
        text.length >= limit && 'font-bold text-warning',
      )}
    >
      {`${text.length}/${limit}`}
    </Text>
  );
}
