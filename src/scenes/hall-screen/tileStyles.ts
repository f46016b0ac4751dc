import {mapValues} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';
import type {TileGrid} from './layout';

export const createTileStyles = (
  {colors, fontSizes, radii, spacing}: Theme,
  {width, height, scale, shape}: TileGrid,
) => {
  const isWide = shape === 'wide';
  return {
    isWide,
    fontSizes: mapValues(
      {
        apparatus: fontSizes.hallLabel,
        rank: fontSizes.hallLabel,
        name: isWide ? fontSizes.hallName : fontSizes.display,
        total: isWide ? fontSizes.hallScore : fontSizes.scoreLarge,
        component: fontSizes.headline,
      },
      size => size * scale,
    ),
    styles: StyleSheet.create({
      tile: {
        width,
        height,
        justifyContent: 'center',
        overflow: 'hidden',
        paddingHorizontal: (isWide ? spacing.xl : spacing.lg) * scale,
        borderRadius: radii.xl * scale,
        borderWidth: 1,
        borderColor: colors.accentBorder,
        backgroundColor: colors.surface,
      },
      flash: {
        position: 'absolute',
        inset: 0,
        backgroundColor: colors.accentMuted,
      },
      heading: {flexDirection: 'row', gap: spacing.sm * scale},
      apparatus: {flex: 1},
      rank: {width: (isWide ? 250 : 180) * scale},
      figures: isWide ? {flexDirection: 'row', alignItems: 'center'} : {},
      total: isWide ? {flex: 1} : {marginBottom: spacing.sm * scale},
      components: isWide ? {width: 150 * scale} : {flexDirection: 'row'},
      component: isWide ? {} : {flex: 1},
    }),
  };
};

export type TileStyles = ReturnType<typeof createTileStyles>;
