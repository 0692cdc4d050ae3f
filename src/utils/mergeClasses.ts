import {clsx, type ClassValue} from 'clsx';
import {twMerge} from 'tailwind-merge';

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
