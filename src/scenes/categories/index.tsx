import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {List} from 'components/List';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {SetupScreen} from 'scenes/shared/setup/SetupScreen';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {CategoriesDialogs} from './CategoriesDialogs';
import {CategoryCard} from './CategoryCard';
import {createStyles} from './styles';
import {useCategoriesViewModel} from './useCategoriesViewModel';

export function CategoriesScene(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isEditable = useIsEditable();
  const {overviews, dialog, setDialog} = useCategoriesViewModel();
  const addAction = {
    label: t('categories.add'),
    icon: Plus,
    isDisabled: !isEditable,
    onPress: () => setDialog({type: 'add'}),
  };
  return (
    <SetupScreen
      title={t('categories.title')}
      layout={overviews.length > 0 ? 'fill' : 'scroll'}>
      {overviews.length === 0 ? (
        <EmptyState
          icon={Layers}
          title={t('categories.empty.title')}
          message={t('categories.empty.message')}
          primaryAction={addAction}
        />
      ) : (
        <List
          data={overviews}
          keyExtractor={({category}) => category.id}
          ListHeaderComponentStyle={styles.listHeader}
          ListHeaderComponent={
            <Section
              title={t('categories.count', {count: overviews.length})}
              actions={
                isEditable && (
                  <>
                    <Button isCompact {...addAction} />
                    {overviews.length > 1 && (
                      <IconButton
                        variant="secondary"
                        icon={ArrowUpDown}
                        label={t('setup.reorder')}
                        onPress={() => setDialog({type: 'reorder'})}
                      />
                    )}
                  </>
                )
              }
            />
          }
          renderItem={({item}) => (
            <CategoryCard overview={item} onOpenDialog={setDialog} />
          )}
        />
      )}
      {dialog && (
        <CategoriesDialogs dialog={dialog} onClose={() => setDialog(null)} />
      )}
    </SetupScreen>
  );
}
