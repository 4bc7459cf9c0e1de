import { StyleSheet, View } from 'react-native';

import { type Action, Button, type Maybe, Stack } from '@app/components';

interface Props {
  main: Maybe<Action>;
  others: Maybe<Action>[];
}

export function NextSteps({ main, others }: Props) {
  return (
    <>
      {main && <Button {...main} />}
      {others.some(Boolean) && (
        <Stack row>
          {others.map(
            action =>
              action && (
                <View key={action.label} style={styles.share}>
                  <Button kind="tinted" {...action} />
                </View>
              ),
          )}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
