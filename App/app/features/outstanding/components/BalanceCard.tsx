import { View } from 'react-native';

import type { Ageing } from '@haulbook/data';

import { AgeingBar, Group, Text, useFormat } from '@app/components';

/** A balance, above the figures that add up to it. */
export function BalanceCard({
  label,
  ageing,
}: {
  label: string;
  ageing: Ageing;
}) {
  const { money } = useFormat();
  return (
    <Group padded>
      <View accessible>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {money(ageing.balance)}
        </Text>
      </View>
      <AgeingBar legend ageing={ageing} />
    </Group>
  );
}
