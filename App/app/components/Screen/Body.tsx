import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { space } from '@app/theme';

import { useBodyStyle } from './Frame';
import { useRevealFocus } from './useRevealFocus';

/** The scrolling part of a screen that is no list. */
export function Body(
  props: Pick<ScrollViewProps, 'refreshControl' | 'children'>,
) {
  const scroller = useRef<ScrollView>(null);
  const reveal = useRevealFocus(y => scroller.current?.scrollTo({ y }));
  return (
    <ScrollView
      ref={scroller}
      {...props}
      {...reveal}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useBodyStyle(), { gap: space.m }]}
    />
  );
}
