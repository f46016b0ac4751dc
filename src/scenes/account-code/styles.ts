import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone, spacing}: Theme) =>
  StyleSheet.create({card: {padding: isPhone ? spacing.lg : spacing.xxl}});
