import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { cn } from './cn';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <Surface className={cn('rounded-card p-4 shadow-none', className)} {...props} />;
}
