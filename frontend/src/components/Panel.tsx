import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

/** The design system's card surface. */
export function Panel({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-card-background', className)}
      {...viewProps}
    />
  );
}
