import type { ReactNode } from 'react';

import { cn } from '@/shared/ui/cn';
import { Text } from '@/shared/ui/text';

export function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  return (
    <Text
      className={cn(
        'font-medium text-xs text-muted tabular-nums',
        text.length >= limit && 'font-bold text-warning',
      )}
    >
      {`${text.length}/${limit}`}
    </Text>
  );
}
