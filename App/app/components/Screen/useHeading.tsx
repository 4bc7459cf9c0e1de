import { useWindowDimensions } from 'react-native';
import type { ComponentProps, ReactNode } from 'react';

import { useHasLargeText } from '@app/theme';

import { Heading } from './Heading';

const SHORT_WINDOW = 700;

/**
 * Places the heading. It scrolls with the body, or stays above what is pinned.
 * Where that would leave no room for the body, the title moves into the bar.
 */
export function useHeading(
  props: ComponentProps<typeof Heading>,
  pinned: ReactNode,
) {
  const hasLargeText = useHasLargeText();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const titleInBar = Boolean(pinned) && (hasLargeText || isShort);
  const heading = (
    <Heading {...props} title={titleInBar ? undefined : props.title} />
  );
  if (!pinned || titleInBar)
    return { heading, frame: { fixed: pinned, titleInBar } };
  return {
    heading: null,
    frame: {
      fixed: (
        <>
          {heading}
          {pinned}
        </>
      ),
    },
  };
}
