import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { sizes, space, type Tone, useColors, useFontScale } from '@app/theme';

import type { Action, Maybe } from '../action';
import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

const icons: Record<Tone, IconName> = {
  neutral: 'information',
  info: 'information',
  transit: 'truck-fast',
  success: 'check-circle',
  warning: 'alert',
  danger: 'close-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** Bold words that lead the message. */
  title?: string;
  children?: ReactNode;
  action?: Maybe<Action>;
}

export function Banner({
  tone = 'info',
  icon = icons[tone],
  title,
  children,
  action,
}: Props) {
  const backgroundColor = useColors().tones[tone].wash;
  const fontScale = useFontScale();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={[styles.message, { flexBasis: 170 * fontScale }]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="callout" tone={tone} style={styles.text}>
          {title ? <Text strong>{title} </Text> : null}
          {children}
        </Text>
      </View>{' '}
      {action ? (
        <Button kind="plain" size="callout" strong {...action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingHorizontal: space.m,
    borderRadius: sizes.radius,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  text: { flex: 1, paddingVertical: space.s },
});
