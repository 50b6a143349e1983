import type {ReactElement} from 'react';
import {mergeClasses} from '@styles/mergeClasses';
import {FormScrollView, type FormScrollViewProps} from './FormScrollView';

/** A screen's scrolling column, with the page margin and a maximum width for tablets. */
export function ScrollContent({className, ...scrollProps}: FormScrollViewProps): ReactElement {
  return (
    <FormScrollView
      {...scrollProps}
      className={mergeClasses('w-full max-w-2xl gap-4 self-center p-4', className)}
    />
  );
}
