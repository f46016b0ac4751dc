import type {Category} from '@chalkmark/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useTranslation} from 'i18n';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {ReopenCategoryDialog} from 'scenes/shared/program/ReopenCategoryDialog';
import {findGymnastCategory} from './isCorrectable';

function FinalBanner({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  const isAdmin = useIdentity().role === 'admin';
  const [isReopening, setIsReopening] = useState(false);
  const reopenAction = {
    label: t('results.reopen.action'),
    onPress: () => setIsReopening(true),
  };
  return (
    <>
      <Banner
        icon={BadgeCheck}
        message={
          isAdmin
            ? t('scoreDetail.final', {category: category.name})
            : t('errors.CATEGORY_FINAL')
        }
        action={isAdmin ? reopenAction : undefined}
      />
      {isReopening && (
        <ReopenCategoryDialog
          category={category}
          onClose={() => setIsReopening(false)}
        />
      )}
    </>
  );
}

/** Explains why the gymnast's routines cannot be corrected. Renders nothing if they can. */
export function UncorrectableBanner({
  gymnastId,
}: {
  gymnastId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const program = useProgram();
  const category = findGymnastCategory(program, gymnastId);
  switch (program.competition.status) {
    case 'draft':
      return <Banner message={t('errors.COMPETITION_NOT_STARTED')} />;
    case 'closed':
      return <Banner message={t('errors.COMPETITION_READ_ONLY')} />;
    case 'live':
      return category?.isFinal ? <FinalBanner category={category} /> : null;
  }
}
