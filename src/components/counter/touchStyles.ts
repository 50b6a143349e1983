import {StyleSheet} from 'react-native';

export const touchStyles = StyleSheet.create({
  none: {pointerEvents: 'none'},
  childrenOnly: {pointerEvents: 'box-none'},
});
