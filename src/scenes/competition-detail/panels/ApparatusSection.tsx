import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {ActionMenu} from 'components/ActionMenu';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Grid} from 'components/Grid';
import {Section} from 'components/Section';
import {Select} from 'components/Select';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles, useTheme} from 'theme';
import {ApparatusCard} from './ApparatusCard';
import {createStyles} from './styles';
import type {PanelsViewModel} from './usePanelsViewModel';

export function ApparatusSection({
  viewModel,
}: {
  viewModel: PanelsViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const {categories} = useProgram();
  const isEditable = useIsEditable();
  const {category, overviews, passesError, setDialog} = viewModel;
  const allPanelsAction = {
    label: t('panels.editAllPanels'),
    icon: SlidersHorizontal,
    onPress: () => setDialog({type: 'editAllPanels'}),
  };
  return (
    <Section
      title={t('panels.title')}
      actions={
        isEditable && (
          <>
            {!isPhone && <Button isCompact {...allPanelsAction} />}
            <Button
              isCompact
              icon={LayoutGrid}
              label={t('panels.sets.title')}
              onPress={() => setDialog({type: 'applySet'})}
            />
            <ActionMenu
              title={t('panels.title')}
              actions={[
                ...(isPhone ? [allPanelsAction] : []),
                {
                  label: t('panels.add'),
                  icon: Plus,
                  onPress: () => setDialog({type: 'add'}),
                },
                {
                  label: t('setup.reorder'),
                  icon: ArrowUpDown,
                  isDisabled: overviews.length < 2,
                  onPress: () => setDialog({type: 'reorder'}),
                },
              ]}
            />
          </>
        )
      }>
      {categories.length === 0 && <Banner message={t('panels.noCategories')} />}
      {categories.length > 1 && (
        <Select
          isLabelHidden
          label={t('terms.columns.category')}
          options={[
            {value: null, label: t('setup.allCategories')},
            ...toOptions(categories),
          ]}
          value={category?.id ?? null}
          onChange={viewModel.selectCategory}
          style={styles.categoryFilter}
        />
      )}
      {overviews.length === 0 && (
        <Banner tone="warning" message={t('categories.noApparatus')} />
      )}
      {passesError ? (
        <Banner
          tone="error"
          message={passesError}
          action={{label: t('common.retry'), onPress: viewModel.refetchPasses}}
        />
      ) : null}
      <Grid minColumnWidth={360}>
        {overviews.map(overview => (
          <ApparatusCard
            key={overview.apparatus.id}
            overview={overview}
            isFiltered={category !== null}
            onOpenDialog={setDialog}
          />
        ))}
      </Grid>
    </Section>
  );
}
