import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useTheme} from 'theme';
import type {RankingScope} from './rankingScopes';

interface ApparatusPickerProps {
  scope: RankingScope;
  /** Null is the all-around. */
  value: string | null;
  onChange: (apparatusId: string | null) => void;
}

/** Chooses between a category's tables. A team ranking has only one. */
export function ApparatusPicker({
  scope,
  value,
  onChange,
}: ApparatusPickerProps): ReactElement | null {
  const {t} = useTranslation();
  const {isPhone, isShort} = useTheme();
  const {apparatusById} = useProgram();
  if (scope.apparatusIds.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      label={t('terms.columns.apparatus')}
      isLabelHidden
      isScrollable={isPhone || isShort}
      options={[
        {value: null, label: t('terms.columns.allAround')},
        ...scope.apparatusIds.map(id => ({
          value: id,
          label: apparatusById.get(id)?.name ?? '',
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
