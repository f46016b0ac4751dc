import type {ReactElement} from 'react';
import {CorrectionForm, type CorrectionDialogProps} from './CorrectionForm';
import {EntryDialog} from './EntryDialog';
import {TransferDialog} from './TransferDialog';

/** Asks for what `draft` still lacks and for a reason, and sends the correction. */
export function CorrectionDialog({
  draft,
  ...dialogProps
}: CorrectionDialogProps): ReactElement {
  switch (draft.kind) {
    case 'enter':
      return <EntryDialog {...dialogProps} draft={draft} />;
    case 'move':
    case 'swap':
      return <TransferDialog {...dialogProps} draft={draft} />;
    default:
      return (
        <CorrectionForm {...dialogProps} draft={draft} correction={draft} />
      );
  }
}
