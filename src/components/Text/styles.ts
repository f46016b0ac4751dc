import {Platform, StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createVariantStyles = ({fonts, fontSizes}: Theme) =>
  StyleSheet.create({
    score: {fontFamily: fonts.black, fontSize: fontSizes.score},
    display: {fontFamily: fonts.black, fontSize: fontSizes.display},
    headline: {fontFamily: fonts.black, fontSize: fontSizes.headline},
    title: {fontFamily: fonts.extraBold, fontSize: fontSizes.title},
    subtitle: {fontFamily: fonts.extraBold, fontSize: fontSizes.subtitle},
    body: {fontFamily: fonts.regular, fontSize: fontSizes.body},
    strong: {fontFamily: fonts.bold, fontSize: fontSizes.body},
    caption: {fontFamily: fonts.regular, fontSize: fontSizes.caption},
    label: {fontFamily: fonts.bold, fontSize: fontSizes.caption},
    overline: {
      fontFamily: fonts.extraBold,
      fontSize: fontSizes.overline,
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
  });

export const createToneStyles = ({colors}: Theme) =>
  StyleSheet.create({
    default: {color: colors.text},
    secondary: {color: colors.textSecondary},
    accent: {color: colors.accentText},
    gold: {color: colors.gold},
    neutral: {color: colors.status.neutral.text},
    info: {color: colors.status.info.text},
    success: {color: colors.status.success.text},
    warning: {color: colors.status.warning.text},
    danger: {color: colors.status.danger.text},
  });

export const createStyles = () =>
  StyleSheet.create({
    // Yoga wraps text at its parent's width. In a row, a browser does so only with this limit.
    text: Platform.select({web: {maxWidth: '100%'}, default: {}}),
    numeric: {fontVariant: ['tabular-nums'], textAlign: 'right'},
    left: {textAlign: 'left'},
    center: {textAlign: 'center'},
    right: {textAlign: 'right'},
  });
