import {clsx, type ClassValue} from 'clsx';
import {twMerge} from 'tailwind-merge';

/** Joins conditional class names; of two conflicting Tailwind classes, the later one is kept. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
