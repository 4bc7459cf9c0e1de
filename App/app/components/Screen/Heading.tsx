import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Banner } from '../Banner/Banner';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';

import { type LoadState, retryOf } from './loading';
import { PlacementContext } from './placement';
import { ScreenSlots } from './slots';

export interface HeadingProps {
  /** A tab's section needs none: it takes the tab's. */
  title?: string;
  monoTitle?: boolean;
  subtitle?: ReactNode;
  /** Status pills, under the subtitle. */
  pills?: ReactNode;
  state?: LoadState;
}

/** A long title steps down, so that it doesn't fill the screen. */
const sizeOf = ({ length }: string) =>
  length > 30 ? 'title' : length > 16 ? 'figure' : 'largeTitle';

/** The large title, and the banners under it. A modal has its title in the bar. */
export function Heading({
  title,
  monoTitle,
  subtitle,
  pills,
  state,
  hasContent,
}: HeadingProps & { hasContent: boolean }) {
  const { tab, isModal } = use(PlacementContext);
  const { OfflineBanner } = use(ScreenSlots);
  const large = isModal ? undefined : (tab?.title ?? title);
  return (
    <>
      {large || subtitle ? (
        <View>
          {large ? (
            <Text
              role="heading"
              variant={sizeOf(large)}
              mono={monoTitle}
              maxFontSizeMultiplier={1.4}
            >
              {large}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="callout" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
      {pills ? <Stack row>{pills}</Stack> : null}
      {tab?.switcher}
      {OfflineBanner && <OfflineBanner fetchedAt={state?.fetchedAt} />}
      {hasContent && state?.error ? (
        <Banner tone="warning" action={!state.isGone && retryOf(state)}>
          {state.error}
        </Banner>
      ) : null}
    </>
  );
}
