import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

export function mergeClasses(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
