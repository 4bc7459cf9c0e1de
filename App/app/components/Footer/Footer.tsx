import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { space } from '@app/theme';

import type { Action, Maybe } from '../action';
import { Button } from '../Button/Button';
import { type Ink, Text } from '../Text/Text';

interface Figure {
  label?: string;
  value?: ReactNode;
  tone?: Ink;
}

interface Props extends Figure {
  /** A second figure, on the right. */
  aside?: Maybe<Figure>;
  /** Small lines on the right. */
  notes?: string[];
  secondaryAction?: Maybe<Action>;
  action?: Maybe<Action>;
}

/** A screen's live total and main action. Pass it as the screen's `footer`. */
export function Footer({
  aside,
  notes,
  secondaryAction,
  action,
  ...figure
}: Props) {
  const hasFigure = Boolean(figure.label) || figure.value !== undefined;
  return (
    <View style={styles.footer}>
      {hasFigure && (
        <View style={styles.main}>
          <FigureText {...figure} />
        </View>
      )}
      {aside ? (
        <View style={styles.part}>
          <FigureText {...aside} align="right" />
        </View>
      ) : null}
      {notes && (
        <View style={styles.part}>
          {notes.map(note => (
            <Text key={note} variant="caption" tone="muted" align="right">
              {note}
            </Text>
          ))}
        </View>
      )}
      {action || secondaryAction ? (
        <View style={[styles.footer, styles.part, !hasFigure && styles.main]}>
          {secondaryAction ? (
            <Button kind="tinted" {...secondaryAction} />
          ) : null}
          {action ? (
            <View style={[styles.part, !hasFigure && styles.main]}>
              <Button {...action} />
            </View>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

function FigureText({
  label,
  value,
  tone,
  align,
}: Figure & { align?: 'right' }) {
  return (
    <>
      {label ? (
        <Text variant="caption" tone="muted" align={align}>
          {label}
        </Text>
      ) : null}
      {value !== undefined && (
        <Text variant="title" tone={tone} align={align}>
          {value}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
    rowGap: space.s,
  },
  part: { maxWidth: '100%' },
  main: { flexGrow: 1, flexShrink: 1 },
});
