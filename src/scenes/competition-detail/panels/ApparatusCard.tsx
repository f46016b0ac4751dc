import {getDefaultPanel} from '@chalkmark/contract';
import {groupBy} from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type {ReactElement} from 'react';
import {Row} from 'components/Row';
import {useTranslation, type Translate} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {formatPanel, listPanels} from 'scenes/shared/setup/panelSettings';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import {FieldTile} from './FieldTile';
import type {ApparatusOverview, PanelsDialog} from './usePanelsViewModel';

const MAX_NAMED_CATEGORY_COUNT = 2;

/** Returns one line per distinct panel. A panel that not every selected category uses names its categories. */
function formatSummary(
  t: Translate,
  {apparatus, categories}: ApparatusOverview,
  selectedCategoryCount: number,
): string {
  if (selectedCategoryCount === 0) {
    return formatPanel(t, getDefaultPanel(apparatus));
  }
  if (categories.length === 0) {
    return t('panels.unused');
  }
  const categoriesByPanel = groupBy(categories, category =>
    listPanels([category], [apparatus.id])
      .map(panel => formatPanel(t, panel))
      .join(),
  );
  return Object.entries(categoriesByPanel)
    .map(([panel, group]) => {
      const names =
        group.length > MAX_NAMED_CATEGORY_COUNT
          ? t('categories.count', {count: group.length})
          : group.map(category => category.name).join(', ');
      return group.length === selectedCategoryCount
        ? panel
        : `${panel} (${names})`;
    })
    .join('\n');
}

interface ApparatusCardProps {
  overview: ApparatusOverview;
  isFiltered: boolean;
  onOpenDialog: (dialog: PanelsDialog) => void;
}

export function ApparatusCard({
  overview,
  isFiltered,
  onOpenDialog,
}: ApparatusCardProps): ReactElement {
  const {t} = useTranslation();
  const program = useProgram();
  const {apparatus, assignments} = overview;
  const isUnused = overview.categories.length === 0;
  return (
    <SetupCard
      title={apparatus.name}
      subtitle={formatSummary(
        t,
        overview,
        isFiltered ? 1 : program.categories.length,
      )}
      buttons={
        isUnused && program.categories.length > 0
          ? []
          : [
              {
                label: t('panels.editPanel'),
                icon: SlidersHorizontal,
                onPress: () => onOpenDialog({type: 'editPanel', apparatus}),
              },
            ]
      }
      menuActions={[
        {
          label: t('panels.removeField.title'),
          hint: t('panels.removeField.hint'),
          icon: UserRoundMinus,
          isDisabled: isUnused,
          onPress: () => onOpenDialog({type: 'removeField', apparatus}),
        },
        {
          label: t('setup.rename'),
          icon: Pencil,
          onPress: () => onOpenDialog({type: 'rename', apparatus}),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenDialog({type: 'delete', apparatus}),
        },
      ]}>
      {assignments.length > 0 && (
        <Row canWrap align="stretch" gap="xs">
          {assignments.map(assignment => (
            <FieldTile
              key={assignment.field}
              apparatusName={apparatus.name}
              assignment={assignment}
              onPress={() =>
                onOpenDialog({
                  type: 'assignField',
                  apparatus,
                  field: assignment.field,
                })
              }
            />
          ))}
        </Row>
      )}
    </SetupCard>
  );
}
