import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
});
