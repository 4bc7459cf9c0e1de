import { StyleSheet, View } from 'react-native';

import { makeStyles, space } from '@app/theme';

export function Separator() {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(colors => ({
  line: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.l,
    backgroundColor: colors.separator,
  },
}));
