import {joinDetails} from '@chalkmark/terms';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {formatPanel} from 'scenes/shared/setup/panelSettings';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {findPresetName} from './findPresetName';
import {RuleSummary} from './RuleSummary';
import {createStyles} from './styles';
import type {
  CategoriesDialog,
  CategoryOverview,
} from './useCategoriesViewModel';

interface CategoryCardProps {
  overview: CategoryOverview;
  onOpenDialog: (dialog: CategoriesDialog) => void;
}

export function CategoryCard({
  overview: {category, gymnastCount},
  onOpenDialog,
}: CategoryCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const isEditable = useIsEditable();
  const presetName = findPresetName(category.ruleSet);
  return (
    <SetupCard
      title={category.name}
      subtitle={joinDetails(
        t('common.gymnastCount', {count: gymnastCount}),
        t(
          presetName
            ? `categories.presets.${presetName}`
            : 'categories.rules.custom',
        ),
        category.isFinal && t('terms.statuses.final'),
      )}
      buttons={[
        {
          label: t('categories.rules.title'),
          icon: Scale,
          onPress: () => onOpenDialog({type: 'rules', category}),
        },
        {
          label: t('panels.title'),
          icon: LayoutGrid,
          isDisabled: program.apparatus.length === 0,
          onPress: () => onOpenDialog({type: 'apparatus', category}),
        },
      ]}
      menuActions={[
        {
          label: t('setup.rename'),
          icon: Pencil,
          onPress: () => onOpenDialog({type: 'rename', category}),
        },
        {
          label: t('categories.merge.title'),
          icon: Merge,
          isDisabled: program.categories.length < 2,
          onPress: () => onOpenDialog({type: 'merge', category}),
        },
        {
          label: t('categories.split.title'),
          icon: Split,
          onPress: () => onOpenDialog({type: 'split', category}),
        },
        {
          label: t('common.delete'),
          hint: gymnastCount > 0 ? t('categories.deleteHint') : undefined,
          icon: Trash,
          isDestructive: true,
          isDisabled: gymnastCount > 0,
          onPress: () => onOpenDialog({type: 'delete', category}),
        },
      ]}>
      {category.panels.length === 0 ? (
        <Banner tone="warning" message={t('categories.noApparatus')} />
      ) : (
        <Row canWrap gap="xs">
          {category.panels.map(panel => {
            const apparatus = program.apparatusById.get(panel.apparatusId);
            return (
              apparatus && (
                <Touchable
                  key={apparatus.id}
                  isDisabled={!isEditable}
                  onPress={() =>
                    onOpenDialog({type: 'panel', category, apparatus})
                  }
                  style={styles.panel}>
                  <Text variant="label">{apparatus.name}</Text>
                  <Text variant="caption" tone="secondary">
                    {formatPanel(t, panel)}
                  </Text>
                </Touchable>
              )
            );
          })}
        </Row>
      )}
      <RuleSummary rules={category} />
    </SetupCard>
  );
}
