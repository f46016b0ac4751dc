import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {SearchField} from 'components/SearchField';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {SETUP_SCENES, useSceneLinks} from '../useSceneLinks';
import {createStyles} from './styles';
import type {StartListViewModel} from './useStartListViewModel';

export function Toolbar({
  viewModel,
}: {
  viewModel: StartListViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const {canEdit, openImport, setDialog} = viewModel;
  const addAction = {
    icon: UserPlus,
    label: t('startList.add'),
    onPress: () => setDialog({type: 'add'}),
  };
  const importAction = {
    icon: FileUp,
    label: t('startList.import'),
    onPress: openImport,
  };
  const links = compact([
    ...useSceneLinks(SETUP_SCENES),
    viewModel.canUndoImport && {
      icon: Undo2,
      label: t('startList.imports.title'),
      onPress: () => setDialog({type: 'imports'}),
    },
  ]);
  const countText = t('common.gymnastCount', {count: viewModel.gymnastCount});
  const searchField = (
    <SearchField
      label={t('startList.search')}
      placeholder={t('startList.searchPlaceholder')}
      value={viewModel.query}
      onChange={viewModel.setQuery}
      style={styles.search}
    />
  );

  if (isPhone) {
    return (
      <Row gap="xs">
        {searchField}
        {canEdit && <IconButton variant="secondary" {...addAction} />}
        <ActionMenu
          title={countText}
          label={t('startList.moreActions')}
          actions={compact([canEdit && importAction, ...links])}
        />
      </Row>
    );
  }
  return (
    <Section
      title={countText}
      actions={
        <>
          {canEdit && <Button isCompact {...importAction} />}
          {canEdit && <Button isCompact {...addAction} />}
          <ActionMenu
            title={countText}
            label={t('startList.moreActions')}
            actions={links}
          />
        </>
      }>
      <Row>{searchField}</Row>
    </Section>
  );
}
