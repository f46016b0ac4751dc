import type {ReactElement} from 'react';
import {List} from 'components/List';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles} from 'theme';
import {EditCompetitionDialog} from '../EditCompetitionDialog';
import {AccessHeader} from './AccessHeader';
import {IssueAllDialog} from './issue-all';
import {NoPasses} from './NoPasses';
import {PassFormDialog} from './pass-form';
import {PassRow} from './PassRow';
import {IssuedPasswords} from './passwords';
import {ResetPasswordsDialog} from './ResetPasswordsDialog';
import {RevokeDialog} from './revoke';
import {createStyles} from './styles';
import {
  useAccessViewModel,
  type AccessDialog,
  type AccessViewModel,
} from './useAccessViewModel';

function ActiveDialog({
  dialog,
  onClose,
}: {
  dialog: AccessDialog;
  onClose(): void;
}): ReactElement {
  switch (dialog.name) {
    case 'create':
      return <PassFormDialog onClose={onClose} />;
    case 'edit':
      return <PassFormDialog pass={dialog.pass} onClose={onClose} />;
    case 'issueAll':
      return <IssueAllDialog onClose={onClose} />;
    case 'resetPasswords':
      return <ResetPasswordsDialog passes={dialog.passes} onClose={onClose} />;
    case 'revoke':
      return <RevokeDialog pass={dialog.pass} onClose={onClose} />;
    case 'editDates':
      return <EditCompetitionDialog onClose={onClose} />;
  }
}

function AccessContent({
  viewModel,
}: {
  viewModel: AccessViewModel;
}): ReactElement {
  const styles = useStyles(createStyles);
  const {items, issuedPasses} = viewModel;
  if (issuedPasses.length > 0) {
    return <IssuedPasswords passes={issuedPasses} />;
  }
  if (!items) {
    return <QueryFallback query={viewModel.query} />;
  }
  if (items.length === 0) {
    return (
      <ScrollArea>
        <NoPasses viewModel={viewModel} />
      </ScrollArea>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={<AccessHeader viewModel={viewModel} />}
      renderItem={({item}) =>
        item.type === 'title' ? (
          <Text
            variant="overline"
            tone="accent"
            headingLevel={3}
            style={styles.groupTitle}>
            {item.title}
          </Text>
        ) : (
          <PassRow pass={item.pass} openDialog={viewModel.openDialog} />
        )
      }
    />
  );
}

export function AccessTab(): ReactElement {
  const viewModel = useAccessViewModel();
  return (
    <>
      <AccessContent viewModel={viewModel} />
      {viewModel.dialog && (
        <ActiveDialog
          dialog={viewModel.dialog}
          onClose={viewModel.closeDialog}
        />
      )}
    </>
  );
}
