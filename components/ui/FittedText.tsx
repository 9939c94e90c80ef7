import type { ComponentProps } from 'react';

import { AppText } from './AppText';

interface FittedTextProps extends ComponentProps<typeof AppText> {
  numberOfLines: number;
}

/** A screen title that shrinks until it fits `numberOfLines`. */
export function FittedText(props: FittedTextProps) {
  return (
    <AppText
      testID="fitted-text"
      variant="fittedTitle"
      adjustsFontSizeToFit
      allowFontScaling={false}
      {...props}
    />
  );
}
