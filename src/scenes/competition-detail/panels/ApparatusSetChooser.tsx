import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mars from 'lucide-react-native/icons/mars';
import Plus from 'lucide-react-native/icons/plus';
import Venus from 'lucide-react-native/icons/venus';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ErrorBanner} from 'components/ErrorBanner';
import {ListRow} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {APPARATUS_SET_NAMES, listApparatusNames} from './apparatusSets';
import {createStyles} from './styles';
import type {PanelsViewModel} from './usePanelsViewModel';

const SET_ICONS = {women: Venus, men: Mars};

/** The empty state: one tap gives every category a standard apparatus set. */
export function ApparatusSetChooser({
  viewModel: {applySet, mutation, setDialog},
}: {
  viewModel: PanelsViewModel;
}): ReactElement {
  const {t, language} = useTranslation();
  const styles = useStyles(createStyles);
  const isDisabled = !useIsEditable() || mutation.isPending;
  return (
    <EmptyState
      icon={LayoutGrid}
      title={t('panels.empty.title')}
      message={t('panels.empty.message')}>
      <Stack gap="sm" style={styles.sets}>
        <ErrorBanner message={mutation.errorMessage} />
        {APPARATUS_SET_NAMES.map(setName => (
          <ListRow
            key={setName}
            icon={SET_ICONS[setName]}
            title={t(`panels.sets.${setName}`)}
            subtitle={listApparatusNames(setName, language, []).join(', ')}
            isDisabled={isDisabled}
            onPress={() => applySet(setName)}
          />
        ))}
        <Button
          variant="ghost"
          icon={Plus}
          label={t('panels.add')}
          isDisabled={isDisabled}
          onPress={() => setDialog({type: 'add'})}
        />
      </Stack>
    </EmptyState>
  );
}
