import { Children, type ReactNode } from 'react';
import { useColumnCount } from '../hooks';
import { Grid } from './Grid';

/** Buttons of equal width, stacked at a large font size. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const columnCount = useColumnCount(120, Children.toArray(children).length);
  return (
    <Grid columnCount={columnCount} gap={8}>
      {children}
    </Grid>
  );
}
