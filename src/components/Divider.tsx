import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
