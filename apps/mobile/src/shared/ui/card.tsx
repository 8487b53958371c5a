import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { mergeClasses } from './merge-classes';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <Surface className={mergeClasses('rounded-card p-4 shadow-none', className)} {...props} />;
}
